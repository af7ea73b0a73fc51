import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type BoardRow, endsElsewhere } from "@/domain/arrivals/board";
import type { RowContent } from "@/domain/arrivals/rowContent";
import { ARRIVALS_SHOWN, timingOf } from "@/domain/arrivals/timing";
import { hasSeveralVisits, nameVisit, type WordingContext } from "@/domain/arrivals/wording";
import type { Feed } from "@/domain/feed/feed";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { BusBadges } from "./BusBadges";
import { TimingFigure } from "./TimingFigure";

const SLOTS = Array.from({ length: ARRIVALS_SHOWN }, (_, slot) => slot);

interface TimingColumnsProps {
  row: BoardRow;
  content: RowContent;
  status: Feed<unknown>["status"];
  wording: WordingContext;
}

/** A row's next three buses, or why there are none. It keeps to the right of a wrapping row. */
export function TimingColumns({ row, content: { buses, absence }, status, wording }: TimingColumnsProps): ReactElement {
  const isStale = status !== "live";
  if (absence || (buses.length === 0 && status === "offline")) {
    return (
      <View style={styles.absence}>
        <Text variant="label" colour="muted">
          {absence?.title ?? "Offline"}
        </Text>
        {absence?.detail && (
          <Text variant="caption" colour="muted" tabular>
            {absence.detail}
          </Text>
        )}
      </View>
    );
  }

  const column = (slot: number): ReactElement => {
    const bus = buses[slot];
    if (status === "loading") return <Skeleton width={44} height={18} />;
    if (!bus) return <Text colour="muted">–</Text>;
    return (
      <>
        <TimingFigure
          timing={timingOf(bus, wording.now, wording.display.timeFormat)}
          isStale={isStale}
          rank={slot === 0 ? "first" : "later"}
          hasFootnote={endsElsewhere(bus, row)}
        />
        <BusBadges bus={bus} display={wording.display} isStale={isStale} />
        {hasSeveralVisits(row) && (
          <Text variant="caption" colour="muted">
            {nameVisit(bus.visit)}
          </Text>
        )}
      </>
    );
  };
  return (
    <View style={styles.columns}>
      {SLOTS.map((slot) => (
        <View key={slot} style={styles.column}>
          {column(slot)}
        </View>
      ))}
    </View>
  );
}

const HEIGHT = 40;

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 4,
    maxWidth: "100%",
    marginLeft: "auto",
  },
  column: { alignItems: "flex-end", gap: 2, minWidth: 58, minHeight: HEIGHT, paddingLeft: 4 },
  absence: { alignItems: "flex-end", gap: 4, minHeight: HEIGHT, paddingTop: 2, marginLeft: "auto" },
});
