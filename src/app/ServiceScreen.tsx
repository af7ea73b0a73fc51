import type { ReactElement } from "react";
import { Screen } from "@/components/ui/Screen";
import { TitleBar } from "@/components/ui/TitleBar";

export function ServiceScreen(): ReactElement {
  return (
    <Screen>
      <TitleBar title="Service" />
    </Screen>
  );
}
