import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_QUERY_LENGTH } from "@/domain/search/query";
import { tidyText } from "@/domain/text";
import { useCatalogue } from "@/hooks/useBusData";
import { useSearch } from "@/hooks/useSearch";
import { NoBusData } from "../busData/NoBusData";
import { EmptyState } from "../ui/EmptyState";
import { ScreenBody } from "../ui/Screen";
import { Skeleton } from "../ui/Skeleton";
import { type ResultLinks, ResultList } from "./ResultList";

const SKELETON_WIDTHS = ["70%", "52%", "64%", "46%", "58%"] as const;

/** All that can stand beneath the search field. */
export function SearchOutcome({ typed, ...links }: { typed: string } & ResultLinks): ReactElement {
  const results = useSearch(typed, links.onOpenService ? "everything" : "stops");
  if (useCatalogue()?.stops.length === 0) return <NoBusData />;
  if (!results) return <LoadingRows />;

  switch (results.kind) {
    case "tooLong":
      return (
        <NothingFound
          title="That’s too long to search"
          message={`Use up to ${MAX_QUERY_LENGTH} characters. A word or two of the name is enough.`}
        />
      );
    case "none":
      return (
        <NothingFound
          title="No results"
          message={`Nothing matches “${tidyText(typed)}”. Check the spelling, or try a landmark, a road or the 5-digit code on the stop’s sign.`}
        />
      );
    default:
      return <ResultList results={results} {...links} />;
  }
}

function NothingFound(words: { title: string; message: string }): ReactElement {
  return (
    <ScreenBody>
      <View role="status" aria-live="polite">
        <EmptyState icon="search" {...words} />
      </View>
    </ScreenBody>
  );
}

function LoadingRows(): ReactElement {
  return (
    <ScreenBody>
      <View accessible role="progressbar" aria-label="Loading stops">
        {SKELETON_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={36} height={36} />
            <View style={styles.words}>
              <Skeleton width={width} height={16} />
              <Skeleton width="36%" height={12} />
            </View>
          </View>
        ))}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 22 },
  words: { flex: 1, gap: 8 },
});
