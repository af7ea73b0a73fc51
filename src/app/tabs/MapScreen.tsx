import { type ReactElement, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NoBusData } from "@/components/busData/NoBusData";
import { IncidentCard } from "@/components/incidents/IncidentCard";
import { IncidentsNotice } from "@/components/incidents/IncidentsNotice";
import { MapCard } from "@/components/map/MapCard";
import { MapControls } from "@/components/map/MapControls";
import { MapStylePicker } from "@/components/map/MapStylePicker";
import { StopMap } from "@/components/map/StopMap";
import { openingHeight, StopSheet } from "@/components/stop/StopSheet";
import { layout } from "@/components/ui/layout";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";
import type { Size } from "@/domain/map/camera";
import { useCatalogue } from "@/hooks/useBusData";
import { useIncidents } from "@/hooks/useIncidents";
import { useLocationRequest } from "@/hooks/useLocation";
import { useSize } from "@/hooks/useSize";
import { useAppDispatch } from "@/hooks/useStore";
import { stopOpened } from "@/store/mapSlice";
import { MARGIN } from "@/theme/metrics";
import type { TabProps } from "../routes";
import { useStopSheetLinks } from "../useStopSheetLinks";

type Card = { kind: "styles" } | { kind: "incident"; id: string };

export function MapScreen(props: TabProps<"Map">): ReactElement {
  useLocationRequest();
  const [size, onLayout] = useSize();
  return (
    <View style={layout.fill} onLayout={onLayout}>
      {size && <MeasuredMapScreen {...props} size={size} />}
    </View>
  );
}

function MeasuredMapScreen({ navigation, route: { params }, size }: TabProps<"Map"> & { size: Size }): ReactElement {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const sheetLinks = useStopSheetLinks();
  const { incidents, feed } = useIncidents();

  const stopCode = params?.stopCode;
  const hasSheet = stopCode !== undefined;
  const openStop = hasSheet ? catalogue?.stopsByCode.get(stopCode) : undefined;
  // On any new params, so that a stop that is opened a second time is centred a second time.
  useLayoutEffect(() => {
    if (openStop) dispatch(stopOpened(openStop));
  }, [dispatch, openStop, params]);

  const [card, setCard] = useState<Card | null>(null);
  const openIncident = incidents.find(({ id }) => card?.kind === "incident" && card.id === id);
  const closeCard = (): void => setCard(null);
  useEffect(() => navigation.addListener("blur", () => setCard(null)), [navigation]);

  const show = (shown: { stopCode?: string; card?: Card }): void => {
    setCard(shown.card ?? null);
    navigation.setParams({ stopCode: shown.stopCode });
  };
  const showStop = (code: string): void => show({ stopCode: code });
  const backToSearch = params?.isFromSearch ? navigation.goBack : undefined;

  const { top } = useSafeAreaInsets();
  const bottom = hasSheet ? openingHeight(size.height) : 0;
  const padding = useMemo(() => ({ top, right: 0, bottom, left: 0 }), [bottom, top]);

  return (
    <>
      {catalogue?.stops.length === 0 ? (
        <Screen>
          <TitleBar title="Map" />
          <NoBusData />
        </Screen>
      ) : (
        <>
          {/* Under a sheet the map waits for the database, so that neither can hold up or fail the timings. */}
          {(catalogue || !hasSheet) && (
            <StopMap
              size={size}
              padding={padding}
              incidents={incidents}
              openStop={openStop}
              openIncidentId={openIncident?.id}
              onOpenStop={showStop}
              onOpenIncident={(id) => show({ card: { kind: "incident", id } })}
              onPress={card ? closeCard : () => show({})}
            />
          )}
          <MapControls
            isCompact={hasSheet}
            onBack={backToSearch}
            onPickStyle={() => setCard(card?.kind === "styles" ? null : { kind: "styles" })}
          >
            <IncidentsNotice feed={feed} />
          </MapControls>
        </>
      )}
      {hasSheet && (
        <StopSheet
          stopCode={stopCode}
          screenHeight={size.height}
          onOpenStop={showStop}
          onClose={() => show({})}
          onBack={card ? closeCard : backToSearch}
          {...sheetLinks}
        />
      )}
      <View style={[styles.cards, { top }]}>
        {openIncident && <IncidentCard incident={openIncident} onClose={closeCard} />}
        {card?.kind === "styles" && (
          <MapCard title="Map style" onClose={closeCard}>
            <MapStylePicker columns={4} />
          </MapCard>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The bottom clears the map's credit.
  cards: {
    ...StyleSheet.absoluteFill,
    justifyContent: "flex-end",
    padding: MARGIN,
    paddingBottom: 32,
    pointerEvents: "box-none",
  },
});
