import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { operatorColour } from "@/theme/palette";
import { useTheme } from "@/theme/theme";
import { Text, type TextProps } from "../ui/Text";

interface ServiceNumberProps extends Pick<TextProps, "variant" | "colour"> {
  service: { serviceNo: string; operator: string };
}

/** A service's number behind its operator's dot. */
export function ServiceNumber({ service, variant = "headline", colour }: ServiceNumberProps): ReactElement {
  const backgroundColor = operatorColour(service.operator, useTheme().scheme);
  return (
    <View style={styles.service}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Text variant={variant} weight="bold" colour={colour}>
        {service.serviceNo}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  service: { flexDirection: "row", alignItems: "center", gap: 7 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});
