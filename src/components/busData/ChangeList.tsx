import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type DatasetChanges, describeChanges } from "@/domain/dataset/changes";
import { Text } from "../ui/Text";

export function ChangeList({ changes }: { changes: DatasetChanges }): ReactElement {
  return (
    <View style={styles.list}>
      <Text role="heading" aria-level={3} weight="semibold">
        What changed
      </Text>
      {describeChanges(changes).map(({ title, detail }) => (
        <View key={title} accessible style={styles.change}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" weight="regular" colour="muted">
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingBottom: 6 },
  change: { gap: 2 },
});
