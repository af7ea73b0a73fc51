import { type ReactElement, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type BoardRow, buildBoard, sortBySoonest } from "@/domain/arrivals/board";
import { useArrivals } from "@/hooks/useArrivals";
import { useCallsAt } from "@/hooks/useBusData";
import { useSetting } from "@/hooks/useSettings";
import { MARGIN } from "@/theme/metrics";
import { TimingsNotice } from "../timings/TimingsNotice";
import { Skeleton } from "../ui/Skeleton";
import { HoursRow } from "./HoursRow";
import { ServiceRow } from "./ServiceRow";

/** Enough to fill the half-open sheet. */
const INITIAL_ROW_COUNT = 5;
/** Small enough that a batch does not delay a tap. */
const ROWS_PER_BATCH = 3;

interface StopBoardProps {
  stopCode: string;
  showsHours: boolean;
  onPressRow: (row: BoardRow) => void;
}

export function StopBoard({ stopCode, showsHours, onPressRow }: StopBoardProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const feed = useArrivals(stopCode, !showsHours);
  const calls = useCallsAt(stopCode);
  const [isBySoonest] = useSetting("sortBySoonest");

  const { answer } = feed;
  const rows = useMemo(() => {
    const board = buildBoard(calls, answer?.value ?? []);
    if (showsHours) return board.filter((row) => row.calls.length > 0);
    // Sorted as of the answer, so that rows never swap under a thumb between refreshes.
    return isBySoonest && answer ? sortBySoonest(board, answer.fetchedAt) : board;
  }, [answer, calls, isBySoonest, showsHours]);

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) =>
        showsHours ? (
          <HoursRow row={item} onPress={onPressRow} />
        ) : (
          <ServiceRow row={item} feed={feed} onPress={onPressRow} />
        )
      }
      ListHeaderComponent={showsHours ? null : <TimingsNotice feed={feed} style={styles.notice} />}
      ListEmptyComponent={feed.status === "loading" && !showsHours ? LoadingRows : null}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
    />
  );
}

function LoadingRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading timings">
      {Array.from({ length: INITIAL_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.loadingRow}>
          <Skeleton width={90} height={36} />
          <Skeleton width={170} height={36} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: MARGIN },
  notice: { marginTop: 6 },
  loadingRow: { flexDirection: "row", justifyContent: "space-between", paddingVertical: 16 },
});
