import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN } from "@/theme/metrics";
import { useSurfaces } from "./surfaces";
import { Text } from "./Text";

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" weight="semibold" colour="muted" style={styles.title}>
      {children}
    </Text>
  );
}

/** A card of rows with rules between them. */
export function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const surfaces = useSurfaces();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[surfaces.card, styles.rows]}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && surfaces.ruledAbove}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 2, flexShrink: 1 },
  rows: { paddingHorizontal: MARGIN },
});
