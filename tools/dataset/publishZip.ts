import { copyFile, mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { toDatasetError } from "@/domain/dataset/datasetError";
import { openDatasetZip } from "@/services/dataset/datasetZip";
import type { SourceFolder } from "../source/sourceFolder";

/** Copies a zip that passes the app's own checks into `folder`, and gives its path. A sample's is named as one. */
export async function publishZip(source: SourceFolder, zipFile: string, folder: string): Promise<string> {
  try {
    await (await openDatasetZip(await readFile(zipFile))).unpack();
  } catch (error) {
    const { fault, cause } = toDatasetError(error, "damaged");
    throw new Error(`The app would refuse this dataset (${fault}): ${String(cause)}.`);
  }
  const published = path.join(folder, source.isSample ? "sample-do-not-publish.zip" : "dataset.zip");
  await mkdir(folder, { recursive: true });
  await copyFile(zipFile, published);
  return published;
}
