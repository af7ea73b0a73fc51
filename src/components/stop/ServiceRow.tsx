import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BoardRow } from "@/domain/arrivals/board";
import { rowContent } from "@/domain/arrivals/rowContent";
import type { Feed } from "@/domain/feed/feed";
import { useWording } from "@/hooks/useWording";
import { CountdownRing } from "../timings/CountdownRing";
import { TimingColumns } from "../timings/TimingColumns";
import { layout } from "../ui/layout";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

interface ServiceRowProps {
  row: BoardRow;
  feed: Feed<unknown>;
  onPress: (row: BoardRow) => void;
}

export const ServiceRow = memo(function ServiceRow({ row, feed, onPress }: ServiceRowProps): ReactElement {
  const surfaces = useSurfaces();
  const wording = useWording(row.arrivals.map((bus) => bus.estimatedAt));
  const content = rowContent(row, feed, wording);
  return (
    <Touchable
      aria-label={content.spokenLabel}
      accessibilityHint="Shows its route"
      onPress={() => onPress(row)}
      style={[styles.row, content.footnote !== null && styles.footnoted, surfaces.ruledBelow]}
    >
      <View style={styles.service}>
        <View style={layout.row}>
          <CountdownRing feed={feed} operator={row.operator} />
          <Text variant="headline" weight="bold">
            {row.serviceNo}
          </Text>
        </View>
        <Text variant="caption" colour="muted" style={styles.destination}>
          {content.destination}
        </Text>
      </View>
      <TimingColumns row={row} content={content} status={feed.status} wording={wording} />
      {content.footnote !== null && (
        <Text variant="caption" colour="muted" style={styles.footnote}>
          {content.footnote}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 4, minHeight: 68, paddingTop: 14, paddingBottom: 10 },
  // The footnote takes the row's padding, so that its coming and going moves nothing.
  footnoted: { paddingTop: 8, paddingBottom: 4 },
  service: { flexGrow: 1, flexBasis: 100, gap: 3 },
  destination: { marginLeft: 24 },
  footnote: { width: "100%", textAlign: "right" },
});
