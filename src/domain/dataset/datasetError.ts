import { isDiskFull } from "../diskFull";
import { MAX_UNPACKED_BYTES, MAX_ZIPPED_BYTES, MEGABYTE } from "./zipFormat";

const MESSAGES = {
  noAddress: "This version of Tiba has no address to download bus data from.",
  unreachable: "Couldn’t reach the server. Check your connection and try again.",
  refused: "The server refused the download. Try again later.",
  stalled: "The download stalled. Check your connection and try again.",
  truncated: "The download was cut short. Try again.",
  tooLarge: `The new bus data is too large. Tiba takes up to ${MAX_ZIPPED_BYTES / MEGABYTE} MB, or ${MAX_UNPACKED_BYTES / MEGABYTE} MB unpacked.`,
  notAZip: "The download wasn’t bus data. If you’re on public Wi-Fi, sign in to it and try again.",
  unknownFormat: "The new bus data needs a newer version of Tiba. Update the app and try again.",
  missingFile: "Part of the new bus data is missing. Try again later.",
  damaged: "The new bus data is damaged. Try again later.",
  tooFewStops: "The new bus data has too few stops to be complete. Try again later.",
  unknownStop: "A route in the new bus data calls at a stop that isn’t listed. Try again later.",
  duplicateKey: "The new bus data lists a stop, service or route twice. Try again later.",
  diskFull: "There isn’t enough space on this phone. Free some up and try again.",
  notSaved: "The new bus data couldn’t be saved. Try again.",
};

export type DatasetFault = keyof typeof MESSAGES;

/** Why an update did not happen. The message is for riders, and the cause for whoever publishes the dataset. */
export class DatasetError extends Error {
  override name = "DatasetError";

  constructor(
    readonly fault: DatasetFault,
    cause?: unknown,
  ) {
    super(MESSAGES[fault], { cause });
  }
}

/** Explains any error to a rider, as `likeliest` unless the error itself says better. */
export function toDatasetError(error: unknown, likeliest: DatasetFault): DatasetError {
  if (error instanceof DatasetError) return error;
  return new DatasetError(isDiskFull(error) ? "diskFull" : likeliest, error);
}
