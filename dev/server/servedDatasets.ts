import { builtDataset, listDatasetDates, newestDataset, type BuiltDataset } from "../../tools/dataset/builtDataset";
import type { SourceFolder } from "../../tools/source/sourceFolder";
import { itemAt } from "../sample/lists";

/** The preview starts on a source's oldest date, so that an update to its newest has something to do. */
export async function servedDatasets(source: SourceFolder): Promise<Record<"bundled" | "update", BuiltDataset>> {
  const update = await newestDataset(source);
  const bundled = await builtDataset(source, itemAt(listDatasetDates(source), 0));
  return { bundled, update };
}
