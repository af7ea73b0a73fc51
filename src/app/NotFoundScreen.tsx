import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { NavBar } from "@/components/ui/TitleBar";
import type { StackProps } from "./routes";

export function NotFoundScreen({ navigation }: StackProps<"NotFound">): ReactElement {
  return (
    <Screen>
      <NavBar title="Tiba" onExit={navigation.goBack} />
      <ScreenBody>
        <EmptyState icon="help" title="Link not found" message="That link doesn’t lead anywhere in Tiba.">
          <Button
            tone="primary"
            label="Search stops and buses"
            onPress={() => navigation.popTo("Tabs", { screen: "Search" })}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
