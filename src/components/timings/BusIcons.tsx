import { memo, type ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { BusType, Load } from "@/domain/arrivals/arrival";
import { BUS_OUTLINES, CROWD_BARS, GLYPH_HEIGHT } from "@/domain/arrivals/glyphs";
import { useTheme } from "@/theme/theme";

const CROWD_ICON_WIDTH = 14;
const ICON_GAP = 4;

interface BusIconsProps {
  busType?: BusType | null;
  load?: Load | null;
  isStale?: boolean;
}

/** The bus type and crowd level icons. They share one `Svg`, because each `Svg` is a separate native view. */
export const BusIcons = memo(function BusIcons({ busType, load, isStale }: BusIconsProps): ReactElement | null {
  const { colours } = useTheme();
  const outline = busType && BUS_OUTLINES[busType];
  const crowdOffset = outline ? outline.width + ICON_GAP : 0;
  const width = load ? crowdOffset + CROWD_ICON_WIDTH : outline?.width;
  if (width === undefined) return null;

  const crowdProps = { strokeWidth: 3.4, transform: [{ translateX: crowdOffset }] };
  return (
    <Svg width={width} height={GLYPH_HEIGHT} fill="none" strokeLinecap="round" aria-hidden>
      {outline && <Path d={outline.path} stroke={colours.muted} strokeWidth={1.4} />}
      {load && <Path d={CROWD_BARS.limited} stroke={colours.hairline} {...crowdProps} />}
      {load && <Path d={CROWD_BARS[load]} stroke={isStale ? colours.muted : colours[load]} {...crowdProps} />}
    </Svg>
  );
});
