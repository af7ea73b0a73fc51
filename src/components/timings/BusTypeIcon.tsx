import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { BusType } from "@/domain/arrivals/arrival";
import { BUS_OUTLINES, GLYPH_HEIGHT } from "@/domain/arrivals/glyphs";
import { useTheme } from "@/theme/theme";

export function BusTypeIcon({ type }: { type: BusType }): ReactElement {
  const { width, path } = BUS_OUTLINES[type];
  return (
    <Svg width={width} height={GLYPH_HEIGHT} aria-hidden>
      <Path d={path} fill="none" stroke={useTheme().colours.muted} strokeWidth={1.4} strokeLinecap="round" />
    </Svg>
  );
}
