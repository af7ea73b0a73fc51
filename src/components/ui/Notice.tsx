import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";
import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Text } from "./Text";

export interface NoticeProps {
  icon: IconName;
  title: string;
  details?: readonly (string | null)[];
  tone?: "accent" | "warning" | "danger";
  style?: StyleProp<ViewStyle>;
}

export function Notice({ icon, title, details = [], tone = "warning", style }: NoticeProps): ReactElement {
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  return (
    <View accessible role="status" aria-live="polite" style={[styles.notice, style, { backgroundColor }]}>
      <Icon name={icon} colour={tone} />
      <View style={styles.words}>
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <View style={[layout.wrappingRow, styles.details]}>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="caption" colour="muted" style={layout.shrink}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: 10, padding: 10, borderRadius: RADIUS.field },
  words: { flex: 1, gap: 2 },
  details: { justifyContent: "space-between", rowGap: 2 },
});
