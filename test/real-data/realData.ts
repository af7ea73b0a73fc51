import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { findRealSource } from "../../tools/source/sourceFolder";

export const realSource = findRealSource();

/** Real answers from DataMall, kept in a `recorded` folder beside the source folder. */
export const recordingsFolder = path.resolve(realSource?.path ?? "", "../recorded");

// A skipped describe still runs its body, so read data in tests or in beforeAll.
export const describeWithRealData = realSource ? describe : describe.skip;
export const describeWithRecordings = realSource && existsSync(recordingsFolder) ? describe : describe.skip;

export function readRecording(name: string) {
  const bytes = readFileSync(path.join(recordingsFolder, name));
  return (name.endsWith(".gz") ? gunzipSync(bytes) : bytes).toString();
}
