import { DatasetError } from "@/domain/dataset/datasetError";
import type { DatasetSource } from "./DatasetSource";
import { type Download, downloadWithinLimits } from "./download";

/** The dataset published as a zip at `url`, which a build may have been given none of. */
export function createZipDatasetSource(url: string | undefined, download: Download): DatasetSource {
  return {
    async fetchLatest(control = {}) {
      if (!url) throw new DatasetError("noAddress");
      const bytes = await downloadWithinLimits(download, url, control);
      const { openDatasetZip } = await import("./datasetZip");
      return openDatasetZip(bytes);
    },
  };
}
