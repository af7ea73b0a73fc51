import { createHash } from "node:crypto";
import { DRAWN_TILE_PIXELS, MAX_TILE_ZOOM, type TileAddress } from "@/domain/map/tile";
import { EMPTY_PACK_ID, PACK_SIGNATURE, type PackHeader, WORD_BYTES } from "@/domain/map/tilePack";

export interface TileImage extends TileAddress {
  image: Uint8Array;
}

export const EMPTY_PACK = encodePack(
  {
    id: EMPTY_PACK_ID,
    tileSize: DRAWN_TILE_PIXELS,
    maxZoom: MAX_TILE_ZOOM,
    credit: { text: "", logoUri: null },
    thumbnailUri: null,
  },
  [],
);

/** Tiles that look the same, such as open sea, share one copy of their image. */
export function encodePack(header: PackHeader, tiles: readonly TileImage[]): Buffer<ArrayBuffer> {
  const images: Uint8Array[] = [];
  const offsets = new Map<string, number>();
  let imagesLength = 0;

  const index = tiles.flatMap(({ z, x, y, image }) => {
    const digest = createHash("sha256").update(image).digest("hex");
    const offset = offsets.get(digest) ?? imagesLength;
    if (!offsets.has(digest)) {
      offsets.set(digest, offset);
      images.push(image);
      imagesLength += image.length;
    }
    return [z, x, y, offset, image.length];
  });

  const headerBytes = Buffer.from(JSON.stringify(header));
  const sizes = toWords([headerBytes.length, tiles.length]);
  return Buffer.concat([Buffer.from(PACK_SIGNATURE), sizes, headerBytes, toWords(index), ...images]);
}

function toWords(values: readonly number[]): Buffer {
  const bytes = Buffer.alloc(values.length * WORD_BYTES);
  values.forEach((value, position) => bytes.writeUInt32LE(value, position * WORD_BYTES));
  return bytes;
}
