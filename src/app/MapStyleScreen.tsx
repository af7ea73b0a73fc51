import type { ReactElement } from "react";
import { MapStylePicker } from "@/components/map/MapStylePicker";
import { SwitchRow } from "@/components/ui/Row";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { NavBar } from "@/components/ui/TitleBar";
import { useMapStyle, useSetting } from "@/hooks/useSettings";
import type { StackProps } from "./routes";

export function MapStyleScreen({ navigation }: StackProps<"MapStyle">): ReactElement {
  const [chosen, choose] = useSetting("mapStyle");
  const shown = useMapStyle();
  return (
    <Screen>
      <NavBar title="Map style" onExit={navigation.goBack} />
      <ScreenBody>
        <MapStylePicker columns={2} />
        <Section>
          <SwitchRow
            icon="contrast-outline"
            label="Follow the theme"
            isOn={chosen === null}
            onChange={(follows) => choose(follows ? null : shown)}
          />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
