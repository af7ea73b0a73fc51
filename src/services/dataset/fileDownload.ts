import { File, Paths } from "expo-file-system";
import { DatasetError } from "@/domain/dataset/datasetError";
import type { DownloadControl } from "./download";

/** Always the same, so that what a killed download leaves behind is overwritten by the next. */
const FILE_NAME = "dataset-download.zip";

/** How expo-file-system reports an error status, on both platforms. */
const ERROR_STATUS = /response has status/;

/** The phone's `Download`. */
export async function downloadToCache(url: string, { signal, onBytes }: DownloadControl): Promise<Uint8Array> {
  const file = new File(Paths.cache, FILE_NAME);
  try {
    await File.downloadFileAsync(url, file, {
      idempotent: true,
      headers: { "Cache-Control": "no-cache" },
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onBytes(bytesWritten, totalBytes),
    });
    return await file.bytes();
  } catch (error) {
    throw ERROR_STATUS.test(String(error)) ? new DatasetError("refused", error) : error;
  } finally {
    if (file.exists) file.delete();
  }
}
