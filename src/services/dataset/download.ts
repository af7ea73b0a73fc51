import { DatasetError, toDatasetError } from "@/domain/dataset/datasetError";
import { MAX_ZIPPED_BYTES } from "@/domain/dataset/zipFormat";
import { SECOND } from "@/domain/time";
import type { TaskControl } from "../busData/BusData";

export interface DownloadControl {
  signal: AbortSignal;
  /** `total` is 0 or less where the server does not give one. */
  onBytes(received: number, total: number): void;
}

/** Fetches a file. Rejects when aborted, and with the "refused" fault on an error status. */
export type Download = (url: string, control: DownloadControl) => Promise<Uint8Array>;

export const STALL_TIMEOUT = 15 * SECOND;

/** Runs a download, and stops it as soon as it is cancelled, stalls or proves too large. */
export async function downloadWithinLimits(
  download: Download,
  url: string,
  { signal, onProgress }: TaskControl,
): Promise<Uint8Array> {
  const transfer = new AbortController();
  const cancel = (): void => transfer.abort();
  let breach: DatasetError | undefined;
  let hasStarted = false;

  const stop = (fault: "stalled" | "tooLarge"): void => {
    breach ??= new DatasetError(fault);
    cancel();
  };
  let stallTimer = setTimeout(() => stop("stalled"), STALL_TIMEOUT);
  const onBytes = (received: number, total: number): void => {
    hasStarted = true;
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => stop("stalled"), STALL_TIMEOUT);
    if (Math.max(received, total) > MAX_ZIPPED_BYTES) stop("tooLarge");
    else if (total > 0) onProgress?.(received / total);
  };

  signal?.addEventListener("abort", cancel);
  if (signal?.aborted) cancel();
  try {
    const bytes = await download(url, { signal: transfer.signal, onBytes });
    if (breach) throw breach;
    return bytes;
  } catch (error) {
    throw breach ?? toDatasetError(error, hasStarted ? "truncated" : "unreachable");
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener("abort", cancel);
  }
}
