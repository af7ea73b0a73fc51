import type { ReactElement } from "react";
import { BusDataSection } from "@/components/busData/BusDataSection";
import { AppearanceSection } from "@/components/settings/AppearanceSection";
import { MapSection } from "@/components/settings/MapSection";
import { ProSection } from "@/components/settings/ProSection";
import { ThemePreview } from "@/components/settings/ThemePreview";
import { TimingsSection } from "@/components/settings/TimingsSection";
import { AccentChip } from "@/components/ui/Chip";
import { LinkRow } from "@/components/ui/Row";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TitleBar } from "@/components/ui/TitleBar";
import { useIsPro } from "@/hooks/usePro";
import type { TabProps } from "../routes";

export function SettingsScreen({ navigation }: TabProps<"Settings">): ReactElement {
  const isPro = useIsPro();
  const upgrade = (): void => navigation.navigate("Upgrade");
  return (
    <Screen>
      <TitleBar title="Settings">{isPro && <AccentChip icon="sparkles" label="Pro" />}</TitleBar>
      <ScreenBody>
        <ThemePreview />
        <AppearanceSection onUpgrade={upgrade} />
        <TimingsSection />
        <MapSection onOpenStyles={() => navigation.navigate("MapStyle")} />
        <BusDataSection />
        <ProSection onUpgrade={upgrade} onOpenWidgets={() => navigation.navigate("Widgets")} />
        <Section>
          <LinkRow icon="information-circle-outline" label="About" onPress={() => navigation.navigate("About")} />
        </Section>
      </ScreenBody>
    </Screen>
  );
}
