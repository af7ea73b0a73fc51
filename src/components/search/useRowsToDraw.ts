import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

const MEAN_ROW_HEIGHT = 72;
/** The title, the search field and the tab bar. */
const RESERVED_HEIGHT = 170;
const ROWS_PER_BATCH = 5;

/** In milliseconds: longer than the gap between most riders' keys. */
const TYPING_PAUSE = 400;
const FRAME = 16;

/** A screenful for each new query. The rest follow when the typing pauses, a few at a time so that no key waits. */
export function useRowsToDraw(query: string, total: number): number {
  const screenful = Math.ceil((useWindowDimensions().height - RESERVED_HEIGHT) / MEAN_ROW_HEIGHT);
  const [drawn, setDrawn] = useState({ query, batches: 0 });
  if (drawn.query !== query) setDrawn({ query, batches: 0 });

  const count = screenful + drawn.batches * ROWS_PER_BATCH;
  const isComplete = count >= total;
  useEffect(() => {
    if (isComplete) return undefined;
    const drawMore = (): void => setDrawn({ ...drawn, batches: drawn.batches + 1 });
    const timer = setTimeout(drawMore, drawn.batches === 0 ? TYPING_PAUSE : FRAME);
    return () => clearTimeout(timer);
  }, [drawn, isComplete]);
  return count;
}
