import type { MapStyle } from "@/domain/map/mapStyle";
import { MAP_PATH } from "../server/protocol";

export function styleUrl(serverUrl: string, style: MapStyle): string {
  return `${serverUrl}${MAP_PATH}/${style}`;
}

/** The stand-in server's overview packs, in the form that `createPhoneMap` takes. */
export function serverPacks(serverUrl: string): (style: MapStyle) => { header: string; tiles: string } {
  // expo-asset keeps a download for as long as its address stays the same, and the server's source may have changed.
  const query = `?launch=${Date.now()}`;
  return (style) => ({
    header: `${styleUrl(serverUrl, style)}/header.pack${query}`,
    tiles: `${styleUrl(serverUrl, style)}/overview.pack${query}`,
  });
}
