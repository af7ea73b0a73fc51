import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Where the label alone would not make sense read aloud. */
  spokenLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.segments.map(({ value, label, spokenLabel = label }) => {
        const isChosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={spokenLabel}
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={styles.segment}
          >
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text variant="label" weight="semibold" colour={isChosen ? "text" : "muted"} centred>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    borderRadius: RADIUS.field,
    backgroundColor: colours.field,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  face: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 12, paddingVertical: 4, borderRadius: RADIUS.chip },
  chosen: { backgroundColor: colours.raised, boxShadow: shadows.card },
}));
