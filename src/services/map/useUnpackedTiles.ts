import { useEffect, useEffectEvent, useState } from "react";
import { isDiskFull } from "@/domain/diskFull";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { MapStatus } from "@/domain/map/surface";
import type { TileLibrary, TilesOnDisk } from "../tiles/tileLibrary";

const PROGRESS_STEP = 0.02;

/** The style's tiles once they are on disk, and until then the last style's. */
export function useUnpackedTiles(
  library: TileLibrary,
  style: MapStyle,
  onStatusChange: (status: MapStatus) => void,
): TilesOnDisk | null {
  const [tiles, setTiles] = useState<TilesOnDisk | null>(null);
  const report = useEffectEvent(onStatusChange);

  useEffect(() => {
    let isCurrent = true;
    let nextReportAt = 0;
    const onProgress = (fraction: number): void => {
      if (!isCurrent || fraction < nextReportAt) return;
      nextReportAt = fraction + PROGRESS_STEP;
      report({ kind: "unpacking", fraction });
    };

    library.open(style, onProgress).then(
      (opened) => {
        if (!isCurrent) return;
        setTiles(opened);
        report({ kind: opened ? "ready" : "noTiles" });
      },
      (error: unknown) => {
        if (isCurrent) report({ kind: isDiskFull(error) ? "diskFull" : "failed" });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [library, style]);

  return tiles;
}
