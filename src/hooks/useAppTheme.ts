import { useColorScheme } from "react-native";
import { appearanceFor } from "@/domain/pro/appearance";
import { type Theme, themeFor } from "@/theme/theme";
import { useAppSelector } from "./useStore";

/** The theme that the rider's settings, Pro and the phone come to. Screens read it with `useTheme`. */
export function useAppTheme(): Theme {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  return useAppSelector(({ settings, pro }) => themeFor(appearanceFor(settings, pro.isPro, systemScheme)));
}
