import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { rowContent } from "@/domain/arrivals/rowContent";
import { describeApproach } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { focusRow } from "@/domain/route/focusRow";
import type { LiveBuses } from "@/hooks/route/useLiveBuses";
import { useWording } from "@/hooks/useWording";
import { CountdownRing } from "../timings/CountdownRing";
import { TimingColumns } from "../timings/TimingColumns";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

export function FocusTimings({ focus, live: { feed, buses } }: { focus: Focus; live: LiveBuses }): ReactElement {
  const row = useMemo(() => focusRow(focus, feed.answer?.value ?? []), [feed.answer, focus]);
  const wording = useWording(row.arrivals.map((bus) => bus.estimatedAt));
  const content = rowContent(row, feed, wording);
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <View style={[layout.row, styles.approach]}>
        <CountdownRing feed={feed} />
        <Text variant="caption" colour="muted" style={layout.fill}>
          {describeApproach(focus, content.buses[0], buses)}
        </Text>
      </View>
      <View accessible role="group" aria-label={content.spokenLabel} style={styles.timings}>
        <TimingColumns row={row} content={content} status={feed.status} wording={wording} />
        {content.footnote !== null && (
          <Text variant="caption" colour="muted" style={styles.footnote}>
            {content.footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 2, paddingHorizontal: 2 },
  approach: { flexGrow: 1, flexBasis: 84 },
  timings: { maxWidth: "100%", marginLeft: "auto" },
  footnote: { textAlign: "right" },
});
