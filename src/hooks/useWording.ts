import type { WordingContext } from "@/domain/arrivals/wording";
import { useStopNamer } from "./useBusData";
import { type Deadlines, useNow } from "./useClock";
import { useTimingDisplay } from "./useSettings";

/** What it takes to put timings into words, renewed as the minutes to any of `deadlines` turn. */
export function useWording(deadlines: Deadlines): WordingContext {
  return { now: useNow(deadlines), display: useTimingDisplay(), nameOf: useStopNamer() };
}
