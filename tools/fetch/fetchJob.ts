import type { Wait } from "./politeness";

export interface Addresses {
  dataMall: string;
  routeKml: string;
  oneMapTiles: string;
  oneMapLogo: string;
}

/** What each part of a download needs. */
export interface FetchJob {
  addresses: Addresses;
  accountKey: string | undefined;
  wait: Wait;
  /** `total` is null for a list, whose length is known only at its end. */
  onProgress(label: string, done: number, total: number | null): void;
}
