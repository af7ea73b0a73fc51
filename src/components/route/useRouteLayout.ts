import { useMemo } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Padding, Size } from "@/domain/map/camera";
import { TOUCH_TARGET } from "@/theme/metrics";

const GAP = 8;
/** Holds the direction switch, the stepper and the stops either side. */
const RESTING_PANEL_HEIGHT = 400;
const LARGEST_RESTING_SHARE = 0.48;
const NOTE_HEIGHT = 28;

interface RouteLayout {
  barTop: number;
  /** At rest, and pulled up to just under the bar. */
  panelHeights: number[];
  /** The map's padding, without and with a note about the buses. */
  underBar: Padding;
  underNote: Padding;
}

export function useRouteLayout({ height }: Size): RouteLayout {
  const { top, bottom } = useSafeAreaInsets();
  return useMemo(() => {
    const barTop = top + GAP;
    const barBottom = barTop + TOUCH_TARGET;
    const resting = Math.round(Math.min(RESTING_PANEL_HEIGHT + bottom, height * LARGEST_RESTING_SHARE));
    const underBar = { top: barBottom, right: 0, bottom: resting, left: 0 };
    return {
      barTop,
      panelHeights: [resting, height - barBottom - GAP],
      underBar,
      underNote: { ...underBar, top: barBottom + GAP + NOTE_HEIGHT },
    };
  }, [bottom, height, top]);
}
