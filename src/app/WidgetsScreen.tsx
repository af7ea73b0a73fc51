import { type ReactElement, useCallback, useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { NavBar } from "@/components/ui/TitleBar";
import { LockedWidgets } from "@/components/widgets/LockedWidgets";
import { StopSearch } from "@/components/widgets/StopSearch";
import { WidgetConfig } from "@/components/widgets/WidgetConfig";
import type { WidgetLink } from "@/domain/widgets/messages";
import { useBackButton } from "@/hooks/useBackButton";
import { useIsPro } from "@/hooks/usePro";
import { useSetting } from "@/hooks/useSettings";
import type { StackProps } from "./routes";

export function WidgetsScreen({ navigation, route }: StackProps<"Widgets">): ReactElement {
  const isPro = useIsPro();
  const [, setStopCode] = useSetting("widgetStopCode");
  const [isSearching, setIsSearching] = useState(false);
  const endSearch = useCallback(() => setIsSearching(false), []);
  useBackButton(isSearching ? endSearch : undefined);

  if (isSearching) {
    const choose = (stopCode: string): void => {
      setStopCode(stopCode);
      endSearch();
    };
    return (
      <Screen>
        <NavBar title="Choose a stop" exit="Cancel" onExit={endSearch} />
        <StopSearch onChoose={choose} />
      </Screen>
    );
  }

  const open = (link: WidgetLink): void => {
    if (link.to === "widgets") setIsSearching(true);
    if (link.to === "search") navigation.popTo("Tabs", { screen: "Search" });
    if (link.to === "stop") navigation.popTo("Tabs", { screen: "Map", params: { stopCode: link.stopCode } });
  };
  return (
    <Screen>
      <NavBar title="Widgets" onExit={navigation.goBack} />
      {isPro ? (
        <WidgetConfig
          kind={route.params?.kind ?? "glance"}
          onKindChange={(kind) => navigation.setParams({ kind })}
          onSearch={() => setIsSearching(true)}
          onOpen={open}
        />
      ) : (
        <LockedWidgets onUpgrade={() => navigation.navigate("Upgrade")} />
      )}
    </Screen>
  );
}
