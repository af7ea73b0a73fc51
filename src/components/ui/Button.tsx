import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import type { ColourName } from "@/theme/palette";
import { useTheme } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = {
  primary: { fill: "accent", ink: "onAccent" },
  tinted: { fill: "accentTint", ink: "accent" },
  danger: { fill: "dangerTint", ink: "danger" },
} satisfies Record<string, { fill: ColourName; ink: ColourName }>;

const LABEL_VARIANTS = { block: "body", pill: "label", tile: "caption", link: "body" } as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  /** A "tile" has its icon above its label. A "link" has no fill. */
  shape?: keyof typeof LABEL_VARIANTS;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  tone = "tinted",
  shape = "block",
  isBusy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colours } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[shape], shape !== "link" && { backgroundColor: colours[fill] }, style]}
      {...rest}
    >
      {isBusy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={shape === "tile" ? 18 : 16} colour={ink} />
      )}
      <Text variant={LABEL_VARIANTS[shape]} weight="semibold" colour={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
  },
  block: { minHeight: 50, paddingHorizontal: 20, paddingVertical: 8, borderRadius: RADIUS.card },
  pill: { paddingHorizontal: 14, borderRadius: RADIUS.round },
  tile: {
    flexDirection: "column",
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: RADIUS.field,
  },
  link: { borderRadius: RADIUS.chip },
  label: { flexShrink: 1 },
});
