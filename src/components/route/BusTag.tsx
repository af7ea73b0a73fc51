import type { ReactElement } from "react";
import { View } from "react-native";
import type { BusTagContent } from "@/domain/route/wording";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { BusIcons } from "../timings/BusIcons";
import { LARGEST_TEXT_SCALE, Text } from "../ui/Text";

interface BusTagProps extends BusTagContent {
  isStale: boolean;
  largestTextScale?: number;
}

export function BusTag(props: BusTagProps): ReactElement | null {
  const { timing, busType, load, isStale, largestTextScale = LARGEST_TEXT_SCALE } = props;
  const styles = useStyles();
  if (!timing && !busType && !load) return null;
  return (
    <View style={[styles.tag, timing === null && styles.iconsOnly]}>
      {timing !== null && (
        <Text
          variant="caption"
          weight="bold"
          colour={isStale ? "muted" : "text"}
          tabular
          maxFontSizeMultiplier={largestTextScale}
        >
          {timing}
        </Text>
      )}
      <BusIcons busType={busType} load={load} isStale={isStale} />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  iconsOnly: { paddingHorizontal: 2, paddingVertical: 1, borderRadius: 6 },
}));
