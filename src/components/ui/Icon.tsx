import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";
import type { ColourName } from "@/theme/palette";
import { useTheme } from "@/theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Always decoration: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, colour = "accent" }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colours[colour]} aria-hidden />;
});
