import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ACCENT_NAMES, type ThemeChoice } from "@/domain/settings";
import { useIsPro } from "@/hooks/usePro";
import { useSetting } from "@/hooks/useSettings";
import { useTheme } from "@/theme/theme";
import type { IconName } from "../ui/Icon";
import { LinkRow, ValueRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { type Segment, SegmentedControl } from "../ui/SegmentedControl";
import { AccentPicker } from "./AccentPicker";

const THEME_SEGMENTS: Segment<ThemeChoice>[] = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

/** Without Pro the controls show what is in force, and touching one leads to the upgrade. */
export function AppearanceSection({ onUpgrade }: { onUpgrade: () => void }): ReactElement {
  const isPro = useIsPro();
  const [theme, setTheme] = useSetting("theme");
  const [, setAccent] = useSetting("accent");
  const { accent } = useTheme();

  const control = (heading: { icon: IconName; label: string; value?: string }, picker: ReactNode): ReactElement => (
    <View style={styles.control}>
      {isPro ? <ValueRow {...heading} /> : <LinkRow {...heading} {...LOCKED} onPress={onUpgrade} />}
      {picker}
    </View>
  );
  return (
    <Section title="Appearance">
      {control(
        { icon: "moon-outline", label: "Dark mode" },
        <SegmentedControl
          label="Dark mode"
          segments={THEME_SEGMENTS}
          value={isPro ? theme : "light"}
          onChange={isPro ? setTheme : onUpgrade}
        />,
      )}
      {control(
        { icon: "color-palette-outline", label: "Accent colour", value: ACCENT_NAMES[accent] },
        <AccentPicker value={accent} onChange={isPro ? setAccent : onUpgrade} />,
      )}
    </Section>
  );
}

/** Makes a LinkRow read as locked. */
export const LOCKED = { value: "Requires Pro", endIcon: "lock-closed" } as const;

const styles = StyleSheet.create({
  control: { paddingBottom: 12 },
});
