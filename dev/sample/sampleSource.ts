import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";
import { cachedFolder } from "../../tools/cache";
import { PROJECT_ROOT } from "../../tools/paths";
import { findRealSource, type SourceFolder } from "../../tools/source/sourceFolder";

/** The sample network's source folder, generated unless it is in the cache. */
export async function sampleSource(): Promise<SourceFolder> {
  return { path: await cachedFolder("sample", [__dirname], generateInto), isSample: true };
}

/** Real data where there is some, and otherwise the sample. */
export async function resolveSource(): Promise<SourceFolder> {
  return findRealSource() ?? sampleSource();
}

/** In a process of its own, so that callers, Jest's sandboxes among them, never load the generator's libraries. */
async function generateInto(folder: string): Promise<void> {
  const script = path.join(__dirname, "generate.ts");
  await promisify(execFile)(process.execPath, ["--import", "tsx", script, folder], { cwd: PROJECT_ROOT });
}
