import type { Size } from "@/domain/map/camera";
import { TOUCH_TARGET } from "@/theme/metrics";

export const THUMB_SIZE: Size = { width: TOUCH_TARGET, height: TOUCH_TARGET };

/** Which markers cover which. */
export const LAYERS = { cluster: 0, name: 0, rider: 1, stop: 2, incident: 3, selected: 4 } as const;
