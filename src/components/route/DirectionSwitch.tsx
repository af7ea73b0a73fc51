import type { ReactElement } from "react";
import { View } from "react-native";
import { type Focus, nearestFocus } from "@/domain/route/focus";
import type { Track } from "@/domain/route/track";
import { describeDirection } from "@/domain/route/wording";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { SegmentedControl } from "../ui/SegmentedControl";
import { Text } from "../ui/Text";

interface DirectionSwitchProps {
  tracks: readonly Track[];
  focus: Focus;
  onFocus: (focus: Focus) => void;
}

/** A service with one direction says where it goes instead, in the same space. */
export function DirectionSwitch({ tracks, focus: { track, call }, onFocus }: DirectionSwitchProps): ReactElement {
  const styles = useStyles();
  if (tracks.length === 1) {
    return (
      <View style={[layout.row, styles.only]}>
        <Icon name={track.route.loopVia === null ? "arrow-forward" : "repeat"} size={18} />
        <Text variant="label" weight="semibold" style={layout.shrink}>
          {describeDirection(track)}
        </Text>
      </View>
    );
  }
  return (
    <SegmentedControl
      label="Direction"
      segments={tracks.map((option, value) => ({ value, label: describeDirection(option) }))}
      value={tracks.indexOf(track)}
      onChange={(index) => {
        const chosen = tracks[index];
        if (chosen && chosen !== track) onFocus(nearestFocus(chosen, call.stop));
      }}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  only: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
    backgroundColor: colours.field,
  },
}));
