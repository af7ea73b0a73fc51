import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { Load } from "@/domain/arrivals/arrival";
import { CROWD_BARS } from "@/domain/arrivals/glyphs";
import { useTheme } from "@/theme/theme";

export function CrowdBars({ load, isStale }: { load: Load; isStale?: boolean }): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg width={14} height={14} strokeWidth={3.4} strokeLinecap="round" aria-hidden>
      <Path d={CROWD_BARS.limited} stroke={colours.hairline} />
      <Path d={CROWD_BARS[load]} stroke={isStale ? colours.muted : colours[load]} />
    </Svg>
  );
}
