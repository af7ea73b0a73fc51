import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "..");

/** Intermediate results, named by the content that they were made from. */
export const CACHE_DIR = path.join(PROJECT_ROOT, ".cache");

/** What the phone's bundle takes in: the database and the tile packs. */
export const GENERATED_ASSETS_DIR = path.join(PROJECT_ROOT, "assets/generated");
