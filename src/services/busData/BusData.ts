import type { Catalogue, DataVersion, ServiceDetails, StopCall } from "@/domain/network";

export interface DataVersions {
  /** Null in a build that was made with no source data. */
  bundled: DataVersion | null;
  installed: DataVersion | null;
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
}
