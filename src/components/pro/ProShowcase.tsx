import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Accent } from "@/domain/settings";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { ThemeContext, themedStyles, themeFor } from "@/theme/theme";
import { AccentPicker } from "../settings/AccentPicker";
import { ThemePreview } from "../settings/ThemePreview";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { ExampleWidget } from "../widgets/ExampleWidget";

/** What Pro gives, drawn by the real parts and there to be tried. */
export function ProShowcase(): ReactElement {
  const [accent, setAccent] = useState<Accent>("teal");
  return (
    <ThemeContext value={themeFor({ scheme: "dark", accent })}>
      <Stage accent={accent} onAccentChange={setAccent} />
    </ThemeContext>
  );
}

function Stage({ accent, onAccentChange }: { accent: Accent; onAccentChange: (accent: Accent) => void }): ReactElement {
  return (
    <View style={useStyles().stage}>
      <Feature icon="moon" title="Dark mode" detail="Always on, or with your phone" />
      <ThemePreview />
      <Feature icon="color-palette" title="Eight accent colours" detail="Tap one to try it" />
      <AccentPicker value={accent} onChange={onAccentChange} />
      <Feature icon="grid" title="Home screen widgets" detail="Your next bus, without opening Tiba" />
      <ExampleWidget />
    </View>
  );
}

function Feature({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.feature}>
      <Icon name={icon} size={22} />
      <View style={styles.words}>
        <Text variant="headline">{title}</Text>
        <Text variant="label" weight="regular" colour="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  stage: {
    gap: 10,
    padding: MARGIN,
    paddingTop: 8,
    borderWidth: 1,
    borderColor: colours.hairline,
    borderRadius: RADIUS.sheet,
    backgroundColor: colours.background,
  },
  feature: { flexDirection: "row", alignItems: "center", gap: 12, marginTop: 8 },
  words: { flex: 1, gap: 1 },
}));
