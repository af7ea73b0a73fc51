import { type ReactElement, type ReactNode, startTransition, useEffect, useRef, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type ResultRow, resultRows } from "@/domain/search/rows";
import type { SearchResults } from "@/domain/search/search";
import { MARGIN } from "@/theme/metrics";
import { StopRow } from "../stop/StopRow";
import { layout } from "../ui/layout";
import { Notice } from "../ui/Notice";
import { SectionTitle } from "../ui/Section";
import { Text } from "../ui/Text";
import { ServiceResult } from "./ServiceResult";

/** In points. Rows are no lower than this on average, counting the bars above and below the list. */
const ROW_HEIGHT = 72;
/** In milliseconds: longer than the gap between a quick typist's keys. */
const TYPING_PAUSE = 300;

export interface ResultLinks {
  onOpenStop: (stopCode: string) => void;
  /** Without it, only stops are searched for. */
  onOpenService?: (serviceNo: string) => void;
}

/** A keystroke draws one screenful. The rest follows when the typing pauses. */
export function ResultList({
  results,
  onOpenStop,
  onOpenService,
}: { results: SearchResults } & ResultLinks): ReactElement {
  const { kind, query } = results;
  const list = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const [settledQuery, setSettledQuery] = useState("");
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
    const timer = setTimeout(() => startTransition(() => setSettledQuery(query)), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [query]);

  // Keyed by place, so that a row is given new words and not built again.
  const draw = (row: ResultRow, place: number): ReactNode => {
    if ("stop" in row) return <StopRow key={place} {...row} onPress={onOpenStop} />;
    if ("service" in row) return onOpenService && <ServiceResult key={place} {...row} onPress={onOpenService} />;
    return (
      <View key={place} style={[layout.wrappingRow, styles.title]}>
        <SectionTitle>{row.title}</SectionTitle>
        {kind === "nearby" && (
          <Text variant="caption" weight="regular" colour="muted">
            From the map’s centre
          </Text>
        )}
      </View>
    );
  };

  return (
    <ScrollView
      ref={list}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + MARGIN }]}
    >
      {kind === "corrected" && (
        <Notice tone="accent" icon="sparkles-outline" title={`Showing results for “${query}”`} />
      )}
      {resultRows(results)
        .slice(0, query === "" || query === settledQuery ? undefined : screenful)
        .map(draw)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: MARGIN },
  title: { justifyContent: "space-between", paddingTop: 12, paddingBottom: 2 },
});
