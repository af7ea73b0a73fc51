import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme/theme";

const WHEELCHAIR =
  "M5.6 1.3a.6.6 0 0 0 0 1.2a.6.6 0 0 0 0-1.2M5.6 4.2l.4 4.2h4l1.7 3.8h1.2M6 6h3M3.6 6.4a3.4 3.4 0 1 0 5.2 4.2";

export function NoWheelchairIcon(): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg width={14} height={14} fill="none" strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round" aria-hidden>
      <Path d={WHEELCHAIR} stroke={colours.muted} />
      <Path d="M13 1L1 13" stroke={colours.danger} />
    </Svg>
  );
}
