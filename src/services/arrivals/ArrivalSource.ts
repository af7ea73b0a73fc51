import type { Arrival } from "@/domain/arrivals/arrival";

export interface ArrivalSource {
  /** Up to three buses for each service and direction. Settles within 8 s, and rejects with a `FetchFailure`. */
  getArrivals(stopCode: string): Promise<Arrival[]>;
}
