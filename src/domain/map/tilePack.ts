import * as z from "zod/mini";
import type { TileAddress } from "./tile";

// docs/maps.md describes the format. Every number in it is a little-endian 32-bit word.
export const PACK_SIGNATURE = "TIBAMAP1";
export const WORD_BYTES = 4;
const HEADER_START = PACK_SIGNATURE.length + 2 * WORD_BYTES;
const ENTRY_WORDS = 5;

/** The id of a pack that was built with no source folder. */
export const EMPTY_PACK_ID = "empty";

const headerSchema = z.object({
  /** Changes whenever the tiles do. It names their folder on the phone. */
  id: z.string().check(z.regex(/^[\w-]+$/)),
  /** In pixels. */
  tileSize: z.int().check(z.positive()),
  maxZoom: z.int(),
  credit: z.object({ text: z.string(), logoUri: z.nullable(z.string()) }),
  thumbnailUri: z.nullable(z.string()),
});

export type PackHeader = z.infer<typeof headerSchema>;

/** A pack's bytes, read a piece at a time so that a phone never holds a whole pack in memory. */
export interface PackFile {
  size: number;
  read: (offset: number, length: number) => Uint8Array<ArrayBuffer>;
}

export interface PackedTile extends TileAddress {
  byteLength: number;
  readImage: () => Uint8Array<ArrayBuffer>;
}

export interface TilePack {
  header: PackHeader;
  tiles: PackedTile[];
}

/** Reads the header and the index. Throws if the file is not a whole pack. */
export function readTilePack(file: PackFile): TilePack {
  const checkReaches = (end: number): void => {
    if (end > file.size) throw new Error("The tile pack is cut short.");
  };
  const readText = (offset: number, length: number): string => new TextDecoder().decode(file.read(offset, length));

  checkReaches(HEADER_START);
  if (readText(0, PACK_SIGNATURE.length) !== PACK_SIGNATURE) throw new Error("This file is not a tile pack.");
  const sizes = wordsOf(file.read(PACK_SIGNATURE.length, 2 * WORD_BYTES));
  const [headerLength, tileCount] = [sizes(0), sizes(1)];
  const indexStart = HEADER_START + headerLength;
  const indexLength = tileCount * ENTRY_WORDS * WORD_BYTES;
  checkReaches(indexStart + indexLength);

  const header = headerSchema.parse(JSON.parse(readText(HEADER_START, headerLength)));
  const index = wordsOf(file.read(indexStart, indexLength));
  const tiles = Array.from({ length: tileCount }, (_, entry): PackedTile => {
    const field = (position: number): number => index(entry * ENTRY_WORDS + position);
    const offset = indexStart + indexLength + field(3);
    const byteLength = field(4);
    checkReaches(offset + byteLength);
    return { z: field(0), x: field(1), y: field(2), byteLength, readImage: () => file.read(offset, byteLength) };
  });
  return { header, tiles };
}

export function packInMemory(bytes: Uint8Array<ArrayBuffer>): PackFile {
  return { size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) };
}

function wordsOf(bytes: Uint8Array): (position: number) => number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return (position) => view.getUint32(position * WORD_BYTES, true);
}
