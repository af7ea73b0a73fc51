import type { ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

/** Holds the place of something that is loading. */
export function Skeleton({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const backgroundColor = useTheme().colours.field;
  return <View style={{ width, height, borderRadius: Math.min(RADIUS.field, height / 2), backgroundColor }} />;
}
