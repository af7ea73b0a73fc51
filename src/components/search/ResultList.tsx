import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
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
import { useRowsToDraw } from "./useRowsToDraw";

export interface ResultLinks {
  onOpenStop: (stopCode: string) => void;
  /** Without it, only stops are searched for. */
  onOpenService?: (serviceNo: string) => void;
}

export function ResultList({
  results,
  onOpenStop,
  onOpenService,
}: { results: SearchResults } & ResultLinks): ReactElement {
  const { kind, query } = results;
  const list = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => list.current?.scrollTo({ y: 0, animated: false }), [query]);

  const rows = resultRows(results);
  const count = useRowsToDraw(query, rows.length);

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
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + MARGIN }]}
    >
      {kind === "corrected" && (
        <Notice tone="accent" icon="sparkles-outline" title={`Showing results for “${query}”`} />
      )}
      {(kind === "nearby" ? rows : rows.slice(0, count)).map(draw)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: MARGIN },
  title: { justifyContent: "space-between", paddingTop: 12, paddingBottom: 2 },
});
