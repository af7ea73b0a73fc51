export const MARGIN = 14;
export const TOUCH_TARGET = 44;
export const RADIUS = { chip: 8, field: 10, card: 12, sheet: 20, round: 999 } as const;

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

/** Each is the name of its file, less the extension. */
export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const TYPE = {
  firstBus: { fontSize: 34, fontFamily: FONTS.bold, letterSpacing: -0.6 },
  title: { fontSize: 28, fontFamily: FONTS.bold, letterSpacing: -0.5 },
  heading: { fontSize: 20, fontFamily: FONTS.bold, letterSpacing: -0.3 },
  headline: { fontSize: 17, fontFamily: FONTS.semibold, letterSpacing: -0.1 },
  body: { fontSize: 16, fontFamily: FONTS.regular },
  label: { fontSize: 14, fontFamily: FONTS.medium },
  caption: { fontSize: 12, fontFamily: FONTS.medium },
} as const;
