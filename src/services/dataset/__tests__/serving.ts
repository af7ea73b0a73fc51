import { createZipDatasetSource } from "../zipDatasetSource";

export const ADDRESS = "https://example.test/dataset.zip";

/** The real source, over a transport that hands over these bytes. */
export function serving(bytes: Uint8Array) {
  return createZipDatasetSource(ADDRESS, async (_, { signal, onBytes }) => {
    for (const received of [bytes.length / 2, bytes.length]) {
      if (signal.aborted) throw new Error("The operation was aborted.");
      onBytes(received, bytes.length);
    }
    return bytes;
  });
}
