import type { ReactElement } from "react";
import type { Timing } from "@/domain/arrivals/timing";
import { Text } from "../ui/Text";

interface TimingFigureProps {
  timing: Timing;
  /** Greys it out. */
  isStale: boolean;
  rank: "card" | "first" | "later";
  /** Prefixes an asterisk, which the row's footnote explains. */
  hasFootnote?: boolean;
}

export function TimingFigure({ timing, isStale, rank, hasFootnote }: TimingFigureProps): ReactElement {
  const liveColour = timing.isArriving ? "accent" : "text";
  const cardVariant = timing.figure.length > 3 ? "title" : "firstBus";
  return (
    <Text
      variant={rank === "card" ? cardVariant : "headline"}
      weight={rank === "later" ? "medium" : "bold"}
      colour={isStale ? "muted" : liveColour}
      tabular
    >
      {hasFootnote && <Text colour="muted">*</Text>}
      {timing.figure}
      {timing.unit && (
        <Text variant={rank === "card" ? "label" : "caption"} colour="muted">
          {` ${timing.unit}`}
        </Text>
      )}
    </Text>
  );
}
