import { readFileSync } from "node:fs";
import { createMemoryBusData } from "../../dev/database/memoryBusData";
import { sampleSource } from "../../dev/sample/sampleSource";
import { servedDatasets } from "../../dev/server/servedDatasets";
import type { SourceFolder } from "../../tools/source/sourceFolder";

/** The app's database code on a fresh copy of a source's oldest date, or newest. The sample's unless one is given. */
export async function openBusData(source?: SourceFolder | null, date: "bundled" | "update" = "bundled") {
  const { databaseFile, version } = (await servedDatasets(source ?? (await sampleSource())))[date];
  const busData = createMemoryBusData(readFileSync(databaseFile), version);
  await busData.getVersions();
  return busData;
}

export async function readUpdateZip() {
  return readFileSync((await servedDatasets(await sampleSource())).update.zipFile);
}

let catalogue;

export async function sampleStop({ code }: { code: string }) {
  catalogue ??= openBusData().then((busData) => busData.getCatalogue());
  return (await catalogue).stopsByCode.get(code);
}
