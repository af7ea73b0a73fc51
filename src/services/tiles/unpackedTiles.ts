import { Directory, File, Paths } from "expo-file-system";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise } from "@/domain/map/memoise";
import type { PackHeader, TilePack } from "@/domain/map/tilePack";
import { createPacer } from "../busData/pacer";

/** A file takes up whole blocks. */
const BLOCK_BYTES = 4096;

/** In the cache, since the document folder is backed up. Its files are `z/x/y`, as react-native-maps reads them. */
export function tileFolder(style: MapStyle, { id }: PackHeader): Directory {
  return new Directory(styleFolder(style), id);
}

/** False if unpacking was cut short, or the system has since cleared any of the tiles. */
export function isUnpacked(style: MapStyle, header: PackHeader): boolean {
  const folder = tileFolder(style, header);
  const receipt = receiptOf(style);
  return folder.exists && receipt.exists && receipt.textSync() === String(folder.size);
}

/** Replaces whatever is there of this style, and leaves nothing behind if it fails. */
export async function unpack(
  style: MapStyle,
  { header, tiles }: TilePack,
  onProgress: (fraction: number) => void,
): Promise<void> {
  discard(style);
  const bytesNeeded = tiles.reduce((sum, tile) => sum + tile.byteLength + BLOCK_BYTES, 0);
  if (Paths.availableDiskSpace < bytesNeeded) throw new Error("There is not enough space for the map's tiles.");

  const folder = tileFolder(style, header);
  const column = memoise((name: string) => {
    const directory = new Directory(folder, name);
    directory.create({ intermediates: true });
    return directory;
  });
  const pace = createPacer();
  try {
    for (const [written, { z, x, y, readImage }] of tiles.entries()) {
      onProgress(written / tiles.length);
      await pace();
      new File(column(`${z}/${x}`), String(y)).write(readImage());
    }
    receiptOf(style).write(String(folder.size));
  } catch (error) {
    discard(style);
    throw error;
  }
}

function styleFolder(style: MapStyle): Directory {
  return new Directory(Paths.cache, "tiles", style);
}

/** Written last, with the size of the finished folder. */
function receiptOf(style: MapStyle): File {
  return new File(styleFolder(style), "size");
}

function discard(style: MapStyle): void {
  const folder = styleFolder(style);
  if (folder.exists) folder.delete();
}
