import { lazy, type ReactNode, useDeferredValue } from "react";
import type { MapService, MapSurfaceProps } from "./MapService";

type Surface = MapService["Surface"];

/** A surface whose code loads when it is first shown. */
export function lazySurface(load: () => Promise<{ default: Surface }>): Surface {
  const Loaded = lazy(load);
  return function LazySurface(props: MapSurfaceProps): ReactNode {
    // A deferred render waits without showing a Suspense fallback, which React would keep up for 300 ms.
    const isPastFirstRender = useDeferredValue(true, false);
    return isPastFirstRender && <Loaded {...props} />;
  };
}
