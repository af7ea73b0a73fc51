import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";
import { CACHE_DIR } from "./paths";

/** A short hash of the given files and folders, less their tests. Pass the code that builds a thing with its data. */
export function contentHash(inputs: readonly string[]): string {
  const hash = createHash("sha256");
  const add = (input: string): void => {
    if (!statSync(input).isDirectory()) {
      hash.update(readFileSync(input));
      return;
    }
    for (const name of readdirSync(input).sort()) {
      if (name === "__tests__") continue;
      hash.update(name);
      add(path.join(input, name));
    }
  };
  inputs.filter((input) => existsSync(input)).forEach(add);
  return hash.digest("hex").slice(0, 16);
}

/** The cache folder for `name` and these inputs. It is built if missing, and appears whole or not at all. */
export async function cachedFolder(
  name: string,
  inputs: readonly string[],
  build: (folder: string) => Promise<void>,
): Promise<string> {
  const folder = path.join(CACHE_DIR, `${name}-${contentHash(inputs)}`);
  if (existsSync(folder)) return folder;

  await mkdir(CACHE_DIR, { recursive: true });
  const scratch = await mkdtemp(`${folder}.partial-`);
  try {
    await build(scratch);
    await rename(scratch, folder);
  } catch (error) {
    await rm(scratch, { recursive: true, force: true });
    // Another process may have finished the same folder first.
    if (!existsSync(folder)) throw error;
  }
  return folder;
}
