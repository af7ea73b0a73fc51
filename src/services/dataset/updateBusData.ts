import { findChanges } from "@/domain/dataset/changes";
import { versionOf } from "@/domain/dataset/dataset";
import { toDatasetError } from "@/domain/dataset/datasetError";
import { overallProgress, type UpdateOutcome, type UpdateProgress, type UpdateStage } from "@/domain/dataset/update";
import type { BusData, TaskControl } from "../busData/BusData";
import type { DatasetSource } from "./DatasetSource";

export interface UpdateControl {
  signal?: AbortSignal;
  onProgress?: (progress: UpdateProgress) => void;
}

/** Smaller steps than this would redraw the screen for nothing that a rider could see. */
const PROGRESS_STEP = 0.02;

/** Installs the published dataset if it is newer. Rejects with a `DatasetError`, and then nothing has changed. */
export async function updateBusData(
  source: DatasetSource,
  busData: BusData,
  { signal, onProgress }: UpdateControl = {},
): Promise<UpdateOutcome> {
  const begin = (stage: UpdateStage): TaskControl => {
    let reported = -Infinity;
    const report = (fractionOfStage: number): void => {
      const progress = overallProgress(stage, fractionOfStage);
      if (progress.fraction - reported < PROGRESS_STEP && fractionOfStage !== 1) return;
      reported = progress.fraction;
      onProgress?.(progress);
    };
    report(0);
    return { signal, onProgress: report };
  };

  try {
    const latest = await source.fetchLatest(begin("downloading"));
    const { installed } = await busData.getVersions();
    if (installed && latest.datasetDate <= installed.datasetDate) return { kind: "upToDate" };

    const dataset = await latest.unpack(begin("checking"));
    const changes = findChanges(await busData.getCatalogue(), dataset);
    await busData.install(dataset, begin("installing"));
    return { kind: "updated", version: versionOf(dataset, "downloaded"), changes };
  } catch (error) {
    if (signal?.aborted) return { kind: "cancelled" };
    throw toDatasetError(error, "notSaved");
  }
}
