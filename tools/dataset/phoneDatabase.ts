import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { GENERATED_ASSETS_DIR } from "../paths";
import type { BuiltDataset } from "./builtDataset";
import { packDatabase } from "./packDataset";

/** Writes the database that the phone's entry bundles, and its version. With no dataset, the database is empty. */
export async function writePhoneDatabase(built: BuiltDataset | null, folder = GENERATED_ASSETS_DIR): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, "bus-data.db"), await (built ? readFile(built.databaseFile) : packDatabase()));
  await writeFile(path.join(folder, "bus-data.json"), JSON.stringify({ version: built?.version ?? null }));
}
