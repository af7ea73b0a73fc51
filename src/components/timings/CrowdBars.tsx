import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import type { Load } from "@/domain/arrivals/arrival";
import { useTheme } from "@/theme/theme";

/** More bars for a fuller bus, so that crowding does not rest on colour. */
const BARS: Record<Load, string> = {
  seats: "M2 11.5V8.5",
  standing: "M2 11.5V8.5M7 11.5V5.5",
  limited: "M2 11.5V8.5M7 11.5V5.5M12 11.5V2.5",
};

export function CrowdBars({ load, isStale }: { load: Load; isStale?: boolean }): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg width={14} height={14} strokeWidth={3.4} strokeLinecap="round" aria-hidden>
      <Path d={BARS.limited} stroke={colours.hairline} />
      <Path d={BARS[load]} stroke={isStale ? colours.muted : colours[load]} />
    </Svg>
  );
}
