import { readFileSync } from "node:fs";
import { createMemoryBusData } from "../../dev/database/memoryBusData";
import { sampleSource } from "../../dev/sample/sampleSource";
import { oldestAndNewest } from "../../tools/dataset/builtDataset";
import type { SourceFolder } from "../../tools/source/sourceFolder";

let datasets;
const sampleDatasets = () => (datasets ??= sampleSource().then(oldestAndNewest));

/** The app's database code on a fresh copy of a source's oldest date, or newest. The sample's unless one is given. */
export async function openBusData(source?: SourceFolder | null, date: "bundled" | "update" = "bundled") {
  const [bundled, update] = await (source ? oldestAndNewest(source) : sampleDatasets());
  const { databaseFile, version } = { bundled, update }[date];
  const busData = createMemoryBusData(readFileSync(databaseFile), version);
  await busData.getVersions();
  return busData;
}

export async function readUpdateZip() {
  const [, update] = await sampleDatasets();
  return readFileSync(update.zipFile);
}

let catalogue;

export async function sampleStop({ code }: { code: string }) {
  catalogue ??= openBusData().then((busData) => busData.getCatalogue());
  return (await catalogue).stopsByCode.get(code);
}
