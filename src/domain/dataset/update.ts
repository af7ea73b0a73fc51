import type { DataVersion } from "../network";
import type { DatasetChanges } from "./changes";

export type UpdateStage = "downloading" | "checking" | "installing";

export interface UpdateProgress {
  stage: UpdateStage;
  /** Of the whole update, from 0 to 1. Never falls. */
  fraction: number;
}

export type UpdateOutcome =
  { kind: "updated"; version: DataVersion; changes: DatasetChanges } | { kind: "upToDate" } | { kind: "cancelled" };

const STAGE_SPANS: Record<UpdateStage, [start: number, end: number]> = {
  downloading: [0, 0.4],
  checking: [0.4, 0.75],
  installing: [0.75, 1],
};

export function overallProgress(stage: UpdateStage, fractionOfStage: number): UpdateProgress {
  const [start, end] = STAGE_SPANS[stage];
  return { stage, fraction: Math.min(end, start + (end - start) * fractionOfStage) };
}
