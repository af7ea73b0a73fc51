import JSZip from "jszip";
import { DatasetError } from "@/domain/dataset/datasetError";
import { MAX_LINE_LENGTH } from "@/domain/dataset/zipFormat";
import { crc32 } from "./crc32";
import { readZipDirectory } from "./zipDirectory";

declare module "jszip" {
  interface JSZipObject {
    /** In jszip's documentation, but missing from its types. */
    internalStream(type: "uint8array"): JSZipStreamHelper<Uint8Array>;
  }
}

export interface ZipReader {
  /** Gives a text file's lines, less blank ones, a few at a time. Nothing more is unpacked until `onLines` settles. */
  readLines(name: string, onLines: (lines: string[]) => Promise<void>): Promise<void>;
}

export async function openZip(bytes: Uint8Array): Promise<ZipReader> {
  const directory = readZipDirectory(bytes);
  const zip = await new JSZip().loadAsync(bytes);

  return {
    async readLines(name, onLines) {
      const file = zip.file(name);
      const declared = directory.get(name);
      if (!file || !declared) throw new DatasetError("missingFile", name);

      const decoder = new TextDecoder();
      let unfinishedLine = "";
      let size = 0;
      let crc = 0;
      await forEachChunk(file, (chunk) => {
        size += chunk.length;
        if (size > declared.size) throw new DatasetError("damaged", `${name} is larger than the zip says`);
        if (unfinishedLine.length > MAX_LINE_LENGTH) throw new DatasetError("damaged", `${name} has too long a line`);
        crc = crc32(chunk, crc);
        const lines = (unfinishedLine + decoder.decode(chunk, { stream: true })).split("\n");
        unfinishedLine = lines.pop() ?? "";
        return onLines(lines.filter(hasText));
      });
      if (crc !== declared.crc) throw new DatasetError("damaged", `${name} fails its checksum`);
      await onLines([unfinishedLine].filter(hasText));
    },
  };
}

function hasText(line: string): boolean {
  return line.trim() !== "";
}

/** jszip unpacks in microtasks on React Native, and so would hold the thread to the end unless it were paused. */
function forEachChunk(file: JSZip.JSZipObject, onChunk: (chunk: Uint8Array) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const stream = file.internalStream("uint8array");
    let handled = Promise.resolve();
    let waiting = 0;

    stream.on("data", (chunk) => {
      // A pause takes effect only after all the chunks of the block being inflated.
      stream.pause();
      waiting++;
      handled = handled.then(async () => {
        await onChunk(chunk);
        if (--waiting === 0) stream.resume();
      });
      handled.catch(reject);
    });
    stream.on("error", reject);
    stream.on("end", () => resolve(handled));
    stream.resume();
  });
}
