export const PADDING = 14;
export const CORNER_RADIUS = 22;
export const HEADER_HEIGHT = 48;
export const TARGET_SIZE = 44;

/** Below this width, a widget drops its lesser details. */
export const NARROW = 250;

/** The least that the layouts are made for. */
export const SMALLEST_WIDGET = { width: 180, height: 110 };

/** About four cells by two. */
export const USUAL_WIDGET = { width: 340, height: 200 };
