import { File } from "expo-file-system";
import { newerDataset } from "@/domain/dataset/__tests__/fixtures";
import { packZip } from "../../../../tools/dataset/packDataset";
import { downloadToCache } from "../fileDownload";
import { createZipDatasetSource } from "../zipDatasetSource";
import { ADDRESS } from "./serving";

let mockStoredBytes: Uint8Array | null = null;

jest.mock("expo-file-system", () => ({
  Paths: {},
  File: class {
    static downloadFileAsync = jest.fn();
    get exists() {
      return mockStoredBytes !== null;
    }
    bytes = async () => mockStoredBytes;
    delete = () => (mockStoredBytes = null);
  },
}));

const source = createZipDatasetSource(ADDRESS, downloadToCache);

it("downloads to a file, reports progress and leaves no file behind", async () => {
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_, file, options) => {
    options?.onProgress?.({ bytesWritten: 1, totalBytes: 4 });
    mockStoredBytes = await packZip(newerDataset());
    return file as File;
  });
  const onProgress = jest.fn();
  expect(await source.fetchLatest({ onProgress })).toMatchObject({ datasetDate: "2026-09-01" });
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(mockStoredBytes).toBeNull();
});

it.each([
  ["Unable to download a file: response has status: 403", "refused"],
  ["Unable to download a file: response has status 503", "refused"],
  ["java.io.IOException: write failed: ENOSPC (No space left on device)", "diskFull"],
  ["Unable to download a file: The Internet connection appears to be offline.", "unreachable"],
])("takes %j as %s, and clears the part that was written", async (message, fault) => {
  jest.mocked(File.downloadFileAsync).mockImplementation(async () => {
    mockStoredBytes = new Uint8Array(1);
    throw new Error(message);
  });
  await expect(source.fetchLatest()).rejects.toMatchObject({ fault });
  expect(mockStoredBytes).toBeNull();
});
