import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import type { ColourName } from "@/theme/palette";
import { useTheme } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export function Chip({ fill = "field", children }: { fill?: ColourName; children: ReactNode }): ReactElement {
  return <View style={[styles.chip, { backgroundColor: useTheme().colours[fill] }]}>{children}</View>;
}

export function AccentChip({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <Chip fill="accentTint">
      <Icon name={icon} size={14} />
      <Text variant="caption" weight="semibold" colour="accent" tabular style={layout.shrink}>
        {label}
      </Text>
    </Chip>
  );
}

export const CHIP_HEIGHT = 26;

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 8,
    borderRadius: RADIUS.chip,
  },
});
