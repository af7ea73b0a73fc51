import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import brand from "@/theme/brand.json";

/** A bus inside the countdown ring. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={brand.blue} />
      <Path d={brand.ring} fill="none" stroke={brand.ink} strokeWidth={brand.ringWidth} strokeLinecap="round" />
      <Path d={brand.bus} fill={brand.ink} fillRule="evenodd" />
    </Svg>
  );
}
