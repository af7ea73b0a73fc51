import { DatasetError } from "@/domain/dataset/datasetError";
import { MAX_UNPACKED_BYTES, MAX_ZIP_ENTRIES } from "@/domain/dataset/zipFormat";

// jszip keeps sizes and checksums to itself, and can check the latter only by unpacking everything in one go.

export interface ZipEntry {
  size: number;
  crc: number;
}

const FILE_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Signatures, lengths and the offsets of fields, from PKWARE's APPNOTE. */
const END_RECORD = { signature: 0x06054b50, length: 22, entryCount: 10, directoryStart: 16, longestComment: 0xffff };
const ENTRY = { length: 46, crc: 16, size: 24, nameLength: 28, extraLength: 30, commentLength: 32 };

/** What a zip says that it holds, by name. One that is cut short or too large is refused with nothing unpacked. */
export function readZipDirectory(bytes: Uint8Array): Map<string, ZipEntry> {
  if (bytes.subarray(0, 4).some((byte, index) => byte !== FILE_SIGNATURE[index])) throw new DatasetError("notAZip");

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const short = (at: number): number => view.getUint16(at, true);
  const long = (at: number): number => view.getUint32(at, true);

  let end = bytes.length - END_RECORD.length;
  const earliest = Math.max(0, end - END_RECORD.longestComment);
  while (end >= earliest && long(end) !== END_RECORD.signature) end--;
  if (end < earliest) throw new DatasetError("truncated");

  const entryCount = short(end + END_RECORD.entryCount);
  if (entryCount > MAX_ZIP_ENTRIES) throw new DatasetError("tooLarge", `${entryCount} files`);

  const entries = new Map<string, ZipEntry>();
  let unpackedBytes = 0;
  for (let index = 0, at = long(end + END_RECORD.directoryStart); index < entryCount; index++) {
    const nameEnd = at + ENTRY.length + short(at + ENTRY.nameLength);
    const size = long(at + ENTRY.size);
    entries.set(new TextDecoder().decode(bytes.slice(at + ENTRY.length, nameEnd)), { size, crc: long(at + ENTRY.crc) });
    unpackedBytes += size;
    at = nameEnd + short(at + ENTRY.extraLength) + short(at + ENTRY.commentLength);
  }
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new DatasetError("tooLarge", `${unpackedBytes} bytes unpacked`);
  return entries;
}
