import { Asset } from "expo-asset";
import { File, FileMode } from "expo-file-system";
import type { MapStyle } from "@/domain/map/mapStyle";
import { readTilePack, type TilePack } from "@/domain/map/tilePack";

/** A bundled asset's id, or an address. */
type PackAsset = number | string;

/** A style's pack, and a copy of it without tiles: Android copies an asset whole before any of it can be read. */
export type PackAssets = (style: MapStyle) => { tiles: PackAsset; header: PackAsset };

export async function withPack<Result>(
  asset: PackAsset,
  read: (pack: TilePack) => Result | Promise<Result>,
): Promise<Result> {
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  const file = new File(localUri ?? uri);
  // iOS would open it for writing too, which the app's bundle forbids.
  const handle = file.open(FileMode.ReadOnly);
  try {
    return await read(
      readTilePack({
        size: file.size,
        read: (offset, length) => {
          handle.offset = offset;
          return handle.readBytes(length);
        },
      }),
    );
  } finally {
    handle.close();
  }
}
