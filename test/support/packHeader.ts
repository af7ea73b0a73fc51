import type { PackHeader } from "@/domain/map/tilePack";

export function packHeader(changes: Partial<PackHeader> = {}): PackHeader {
  return {
    id: "first",
    tileSize: 512,
    maxZoom: 16,
    credit: { text: "© Mapmakers", logoUri: null },
    thumbnailUri: "data:image/jpeg;base64,AAAA",
    ...changes,
  };
}
