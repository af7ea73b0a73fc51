import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { Focus } from "@/domain/route/focus";
import { callAt } from "@/domain/route/track";
import { describePlace } from "@/domain/route/wording";
import { joinParts } from "@/domain/text";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon, type IconName } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** A caption taller than this has wrapped or been enlarged, and the stop's name needs the room more. */
const TALLEST_CAPTION = 19;

interface StepperProps {
  focus: Focus;
  onFocus: (focus: Focus) => void;
  onOpenStop: (stopCode: string) => void;
}

export function Stepper({ focus: { track, call }, onFocus, onOpenStop }: StepperProps): ReactElement {
  const styles = useStyles();
  const [hasCaptions, setHasCaptions] = useState(true);
  const { name, code } = call.stop;
  const sequenceLabel = describePlace(track, call);
  const accessibilityLabel = joinParts([name, code, sequenceLabel], ", ");
  useVoiceOverAnnouncement(accessibilityLabel);

  const step = (label: string, icon: IconName, by: number): ReactElement => {
    const target = callAt(track, call.sequence + by);
    return (
      <Touchable
        aria-label={label}
        disabled={target === call}
        onPress={() => onFocus({ track, call: target })}
        style={[styles.step, hasCaptions && styles.captioned]}
      >
        <Icon name={icon} />
        {hasCaptions && (
          <Text
            weight="semibold"
            colour="accent"
            style={styles.caption}
            onLayout={({ nativeEvent }) => nativeEvent.layout.height > TALLEST_CAPTION && setHasCaptions(false)}
          >
            {label}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <View style={styles.stepper}>
      {step("Previous stop", "chevron-back", -1)}
      <Touchable
        aria-label={accessibilityLabel}
        aria-live="polite"
        accessibilityHint="Shows every service at this stop"
        onPress={() => onOpenStop(code)}
        style={styles.stop}
      >
        <Text variant="label" weight="bold" centred>
          {name}
        </Text>
        <Text variant="caption" colour="muted" tabular centred>
          {joinParts([code, sequenceLabel])}
        </Text>
      </Touchable>
      {step("Next stop", "chevron-forward", 1)}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  stepper: { flexDirection: "row", gap: 4 },
  step: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    minHeight: 50,
    borderRadius: RADIUS.field,
    backgroundColor: colours.accentTint,
  },
  captioned: { width: "23%", maxWidth: 120 },
  caption: { maxWidth: "100%", fontSize: 11, letterSpacing: -0.2 },
  stop: { flex: 1, justifyContent: "center", gap: 1 },
}));
