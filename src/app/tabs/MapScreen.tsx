import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title="Map" />
    </Screen>
  );
}
