import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useBackButton } from "@/hooks/useBackButton";
import { MARGIN } from "@/theme/metrics";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";

interface MapCardProps {
  title: string;
  subtitle?: string;
  symbol?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Floats over a map, wherever its parent puts it, and scrolls if there is too little room. */
export function MapCard({ title, subtitle, symbol, onClose, children }: MapCardProps): ReactElement {
  useBackButton(onClose);
  return (
    <View role="dialog" aria-label={title} aria-live="polite" style={[useSurfaces().floating, styles.card]}>
      <View style={[layout.row, styles.header]}>
        {symbol}
        <View style={layout.fill}>
          <Text role="heading" aria-level={2} variant="headline">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" colour="muted">
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon="close-circle" colour="outline" label="Close" onPress={onClose} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, alignSelf: "center", width: "100%", maxWidth: 440 },
  header: { padding: 6, paddingLeft: MARGIN },
  body: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});
