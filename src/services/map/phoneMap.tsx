import { lazy, type ReactNode } from "react";
import type { PackAssets } from "../tiles/packAssets";
import { createTileLibrary } from "../tiles/tileLibrary";
import type { MapService, MapSurfaceProps } from "./MapService";
import { packDetails } from "./packDetails";

interface PhoneMapOptions {
  /** Android's map view crashes without a key, though it draws none of Google's tiles. iOS needs none. */
  hasGoogleKey: boolean;
  packs: PackAssets;
}

export function createPhoneMap({ hasGoogleKey, packs }: PhoneMapOptions): MapService {
  const library = createTileLibrary(packs);
  const Surface = lazy(async () => {
    const { PhoneSurface } = await import("./PhoneSurface");
    return {
      default: (props: MapSurfaceProps): ReactNode => (
        <PhoneSurface {...props} library={library} hasGoogleKey={hasGoogleKey} />
      ),
    };
  });
  return { Surface, ...packDetails(library.header) };
}
