import { type ReactElement, type ReactNode, useEffect } from "react";
import { Animated, View } from "react-native";
import { joinParts } from "@/domain/text";
import { useMotion } from "@/hooks/useMotion";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface RowProps {
  icon?: IconName;
  label: string;
}

/** A row of a Section. What follows the label drops below it when there is no room. */
export function Row({ icon, label, children }: RowProps & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={22} />}
      <View style={[layout.wrappingRow, styles.content]}>
        <Text style={layout.shrink}>{label}</Text>
        {children}
      </View>
    </View>
  );
}

export function ValueRow({ value, ...row }: RowProps & { value?: string }): ReactElement {
  return (
    <Row {...row}>
      {value !== undefined && (
        <Text variant="label" colour="muted" style={layout.shrink}>
          {value}
        </Text>
      )}
    </Row>
  );
}

interface LinkRowProps extends RowProps {
  value?: string;
  endIcon?: IconName;
  onPress: () => void;
}

export function LinkRow({ endIcon = "chevron-forward", onPress, ...row }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={joinParts([row.label, row.value], ", ")} onPress={onPress} style={layout.row}>
      <View style={layout.fill}>
        <ValueRow {...row} />
      </View>
      <Icon name={endIcon} size={18} colour="muted" />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit and is read as one control. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX, slideTo] = useMotion(thumbOffset);
  useEffect(() => slideTo(thumbOffset), [slideTo, thumbOffset]);
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Row {...row} />
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 6 },
  content: { flex: 1, justifyContent: "space-between" },
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: RADIUS.round, backgroundColor: colours.outline },
  trackOn: { backgroundColor: colours.accent },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: colours.onAccent },
}));
