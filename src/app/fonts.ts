import Ionicons from "@expo/vector-icons/Ionicons";
import regular from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf";
import medium from "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf";
import semibold from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf";
import bold from "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf";
import { loadAsync } from "expo-font";
import { FONTS } from "@/theme/metrics";

/** Never rejects: timings in the system's font beat no timings. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: regular,
    [FONTS.medium]: medium,
    [FONTS.semibold]: semibold,
    [FONTS.bold]: bold,
    ...Ionicons.font,
  }).catch(() => {});
}
