import type { LatLon } from "../geo";
import type { Camera, Padding, Size, Viewport } from "./camera";
import type { MapStyle } from "./mapStyle";
import type { Point } from "./mercator";

export interface MapMarker<Content> {
  id: string;
  position: LatLon;
  /** The content is centred in a box of this size, which is also the touch target. Android clips to it. */
  size: Size;
  /** The spot in the box that sits on `position`, from { x: 0, y: 0 } at top left to { x: 1, y: 1 }. */
  anchor: Point;
  /** A small whole number. Higher markers cover lower ones. */
  zIndex: number;
  /** What a screen reader says. Null for decoration, which it skips. */
  label: string | null;
  /** Makes the marker a button. */
  onPress?: () => void;
  /** Sums up `content`, which is drawn again only when this changes. */
  look: string;
  content: Content;
}

export const CENTRE_ANCHOR: Point = { x: 0.5, y: 0.5 };

export interface MapLine {
  id: string;
  /** Keep the same array while the path is the same. */
  points: readonly LatLon[];
  colour: string;
  width: number;
}

/** Whether the base map can be drawn. Mounting the surface afresh tries again after `diskFull` or `failed`. */
export type MapStatus =
  | { kind: "ready" }
  | { kind: "unpacking"; fraction: number }
  | { kind: "diskFull" }
  | { kind: "failed" }
  /** The app was built with no source folder, so its packs are empty. */
  | { kind: "noTiles" }
  | { kind: "noGoogleKey" };

/** Must stay visible on the map. */
export interface MapCredit {
  text: string;
  logoUri: string | null;
}

export interface CameraMove {
  /** Goes to the middle of the padded area. */
  centre: LatLon;
  /** Stays as it is if left out. */
  zoom?: number;
  isAnimated: boolean;
}

/** Usable from the first `onViewportChange` on. */
export interface MapHandle {
  moveCamera: (move: CameraMove) => void;
}

/** What a map shows and reports, whichever library draws it. */
export interface MapScene<Content> {
  mapStyle: MapStyle;
  initialCamera: Camera;
  /** A change moves nothing and reports nothing. It counts from the next camera move or viewport on. */
  padding: Padding;
  markers: readonly MapMarker<Content>[];
  /** Later lines cover earlier ones. */
  lines: readonly MapLine[];
  /** Called at first layout and whenever the camera comes to rest. */
  onViewportChange: (viewport: Viewport, isByRider: boolean) => void;
  /** A tap that no marker took. */
  onPress?: (position: LatLon) => void;
  onStatusChange: (status: MapStatus) => void;
}
