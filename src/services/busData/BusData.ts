import type { Dataset } from "@/domain/dataset/dataset";
import type { Catalogue, DataVersion, ServiceDetails, StopCall } from "@/domain/network";

export interface DataVersions {
  /** Null in a build that was made with no source data. */
  bundled: DataVersion | null;
  installed: DataVersion | null;
}

/** How a caller follows and cancels a long piece of work. */
export interface TaskControl {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The stops and routes held on the phone. */
export interface BusData {
  getVersions(): Promise<DataVersions>;
  /** Empty when no dataset is installed. */
  getCatalogue(): Promise<Catalogue>;
  /** Ordered by service, direction and sequence. Empty for an unknown stop. */
  getCallsAt(stopCode: string): Promise<StopCall[]>;
  /** Matches the number in any case. */
  getService(serviceNo: string): Promise<ServiceDetails | null>;
  /** Swaps in a checked, downloaded dataset. If this rejects or is cancelled, the old one stands. */
  install(dataset: Dataset, control?: TaskControl): Promise<void>;
}
