import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Padding, Size } from "@/domain/map/camera";
import { TOUCH_TARGET } from "@/theme/metrics";

const GAP = 8;
/** Holds the direction switch, the stepper and the stops either side. */
const RESTING_PANEL_HEIGHT = 400;
const LARGEST_RESTING_SHARE = 0.48;
/** Keeps the tag of a bus at the edge of the frame on screen. */
const TAG_ROOM = { above: 20, beside: 22 };

interface RouteLayout {
  barTop: number;
  /** At rest, and pulled up to just under the bar. */
  panelHeights: number[];
  padding: Padding;
}

export function useRouteLayout({ height }: Size): RouteLayout {
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(() => {
    const barTop = top + GAP;
    const barBottom = barTop + TOUCH_TARGET;
    const resting = Math.round(Math.min(RESTING_PANEL_HEIGHT + bottom, height * LARGEST_RESTING_SHARE));
    return {
      barTop,
      panelHeights: [resting, height - barBottom - GAP],
      padding: { top: barBottom + TAG_ROOM.above, right: TAG_ROOM.beside, bottom: resting, left: TAG_ROOM.beside },
    };
  }, [bottom, height, top]);
}
