import type { DataVersion } from "../network";

export interface BundledVersion extends DataVersion {
  /** Tells apart two builds of the same date. */
  buildId: string;
}

/** What a database says of the dataset that it holds. */
export type StoredVersion = DataVersion | BundledVersion;

/** A release's data replaces anything older, and an earlier release's build of the same date. */
export function bundledTakesOver(bundled: BundledVersion | null, installed: StoredVersion | null): boolean {
  if (!bundled) return false;
  if (!installed) return true;
  if (bundled.datasetDate !== installed.datasetDate) return bundled.datasetDate > installed.datasetDate;
  return "buildId" in installed && installed.buildId !== bundled.buildId;
}
