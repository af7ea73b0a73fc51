import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { encodePack } from "../../tools/tiles/encodePack";
import { packHeader } from "./packHeader";

export const PACKED_TILES = Array.from({ length: 120 }, (_, number) => ({
  z: 16,
  x: 51_670 + (number % 4),
  y: 32_500 + number,
  image: new Uint8Array(20 + number).fill(number),
}));

/** Puts a real pack on expo-file-system's in-memory disk, as the asset of every style. */
export function installPacks(headerChanges = {}, tiles = PACKED_TILES) {
  jest.spyOn(Asset, "fromModule").mockImplementation((uri) => ({ downloadAsync: async () => ({ localUri: uri }) }));
  const install = (name, packed) => {
    const file = new File(Paths.document, name);
    file.write(new Uint8Array(encodePack(packHeader(headerChanges), packed)));
    return file.uri;
  };
  const assets = { header: install("header.pack", []), tiles: install("tiles.pack", tiles) };
  return () => assets;
}

export function clearCache() {
  Paths.cache.list().forEach((entry) => entry.delete());
}
