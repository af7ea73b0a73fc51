// What the stand-in server and the dev entry agree on. The dev entry imports this, so it uses nothing of Node's.
import type { BundledVersion } from "@/domain/dataset/bundledVersion";

/** A scenario is the first segment of a path, so the server keeps no state and its clients never disturb each other. */
export const API_SCENARIOS = ["normal", "slow", "refuse", "rubbish", "quota", "night"] as const;
export type ApiScenario = (typeof API_SCENARIOS)[number];

export const DATASET_SCENARIOS = ["good", "truncated", "refused"] as const;
export type DatasetScenario = (typeof DATASET_SCENARIOS)[number];

export const API_PATH = "/ltaodataservice";
export const DATASET_PATH = "/dataset.zip";
export const BUNDLED_DATABASE_PATH = "/bundled.db";
export const MAP_PATH = "/map";

/** What stands in for DataMall's base address. */
export function apiPath(scenario: ApiScenario): string {
  return `/${scenario}${API_PATH}`;
}

export function datasetPath(scenario: DatasetScenario): string {
  return `/${scenario}${DATASET_PATH}`;
}

export interface PreviewConfig {
  /** The stops and routes are the invented network's. */
  isSample: boolean;
  /** Timings and incidents are LTA's, not the simulator's. */
  isLive: boolean;
  /** The database at BUNDLED_DATABASE_PATH: the source's oldest date, so that an update has something to do. */
  bundled: BundledVersion;
}

/** The id of the page's script tag that holds the PreviewConfig as JSON. */
export const PREVIEW_CONFIG_ID = "preview-config";

/** What `npm run dev:phone` hands to the app's config, as JSON in TIBA_PREVIEW. */
export interface PhonePreviewConfig extends PreviewConfig {
  serverUrl: string;
}
