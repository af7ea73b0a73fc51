import type { Dataset } from "@/domain/dataset/dataset";
import type { TaskControl } from "../busData/BusData";

/** A download whose date is known, so that one that is not newer need never be unpacked. */
export interface PackedDataset {
  datasetDate: string;
  /** Gives the dataset once it has passed every check. Rejects with a `DatasetError`. */
  unpack(control?: TaskControl): Promise<Dataset>;
}

export interface DatasetSource {
  /** Downloads the published dataset. Rejects with a `DatasetError`. */
  fetchLatest(control?: TaskControl): Promise<PackedDataset>;
}
