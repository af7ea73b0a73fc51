import { type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import { NoBusData } from "@/components/busData/NoBusData";
import { RouteLoading, ServiceNotFound } from "@/components/route/RouteStates";
import { RouteView } from "@/components/route/RouteView";
import { type ServiceAtStop, StopSheet } from "@/components/stop/StopSheet";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { NavBar } from "@/components/ui/TitleBar";
import { neighboursOf } from "@/domain/route/focus";
import { openingCaveat } from "@/domain/route/wording";
import { useRouteFocus } from "@/hooks/route/useRouteFocus";
import { useTracks, useTracksAhead } from "@/hooks/route/useTracks";
import { useRequiredCatalogue, useStopNamer } from "@/hooks/useBusData";
import { useRootSize } from "@/hooks/useSize";
import type { StackProps } from "./routes";
import { useStopSheetLinks } from "./useStopSheetLinks";

export function ServiceScreen({ navigation, route: { params } }: StackProps<"Service">): ReactElement {
  const { serviceNo } = params;
  const size = useRootSize();
  const catalogue = useRequiredCatalogue();
  const nameOf = useStopNamer();
  const tracks = useTracks(serviceNo);
  const { opening, focus, moveFocus } = useRouteFocus(tracks, catalogue, params);

  const origin = opening && catalogue?.stopsByCode.get(opening.call.stop.code);
  const neighbours = useMemo(() => neighboursOf(serviceNo, origin?.serviceNos ?? []), [origin, serviceNo]);
  useTracksAhead(Object.values(neighbours ?? {}));
  const cycle = useCallback(
    (next: string) => navigation.setParams({ serviceNo: next, stopCode: origin?.code }),
    [navigation, origin],
  );

  const [sheetStopCode, showSheet] = useState<string>();
  const { onFavourite } = useStopSheetLinks();
  const closeSheet = useCallback(() => showSheet(undefined), []);
  const swapService = (service: ServiceAtStop): void => {
    closeSheet();
    navigation.setParams(service);
  };

  const withoutRoute = (): ReactElement => {
    if (!catalogue || !tracks) return <RouteLoading />;
    if (catalogue.stops.length === 0) return <NoBusData />;
    return <ServiceNotFound serviceNo={serviceNo} onSearch={() => navigation.popTo("Tabs", { screen: "Search" })} />;
  };

  return (
    <View style={layout.fill}>
      {size && catalogue && tracks && focus ? (
        <RouteView
          tracks={tracks}
          focus={focus}
          neighbours={neighbours}
          caveat={focus === opening ? openingCaveat(focus, params.stopCode, nameOf) : null}
          size={size}
          isCovered={sheetStopCode !== undefined}
          onFocus={moveFocus}
          onCycle={cycle}
          onOpenStop={showSheet}
          onBack={navigation.goBack}
        />
      ) : (
        size && (
          <Screen>
            <NavBar title="Route" onExit={navigation.goBack} />
            {withoutRoute()}
          </Screen>
        )
      )}
      {size && sheetStopCode !== undefined && (
        <StopSheet
          stopCode={sheetStopCode}
          screenHeight={size.height}
          isModal
          onOpenStop={showSheet}
          onOpenService={swapService}
          onFavourite={onFavourite}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
