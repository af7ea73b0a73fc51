import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type Accent, ACCENT_NAMES, ACCENTS } from "@/domain/settings";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themeFor, useTheme } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

/** Where eight will not fit a line, they fall into two of four. */
const HALVES = [ACCENTS.slice(0, 4), ACCENTS.slice(4)];

export function AccentPicker({ value, onChange }: { value: Accent; onChange: (accent: Accent) => void }): ReactElement {
  const { scheme } = useTheme();
  const swatch = (accent: Accent): ReactElement => (
    <Touchable
      key={accent}
      role="radio"
      aria-label={ACCENT_NAMES[accent]}
      aria-checked={accent === value}
      onPress={() => onChange(accent)}
      style={styles.target}
    >
      <View style={[styles.swatch, { backgroundColor: themeFor({ scheme, accent }).colours.accent }]}>
        {accent === value && <Icon name="checkmark" colour="onAccent" />}
      </View>
    </Touchable>
  );
  return (
    <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
      {HALVES.map((half, index) => (
        <View key={index} style={styles.half}>
          {half.map(swatch)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -10 },
  half: { flexDirection: "row", flexGrow: 1, justifyContent: "space-around" },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 5 },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
