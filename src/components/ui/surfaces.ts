import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";

/** The grounds and rules that screens are built from. */
export const useSurfaces = themedStyles(({ colours, shadows }) => {
  const outlined = { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.hairline };
  return {
    card: { ...outlined, borderRadius: RADIUS.card, boxShadow: shadows.card },
    /** Over a map or a screen. */
    floating: { ...outlined, borderRadius: RADIUS.card, boxShadow: shadows.floating },
    ruledAbove: { borderTopWidth: 1, borderTopColor: colours.hairline },
    ruledBelow: { borderBottomWidth: 1, borderBottomColor: colours.hairline },
  };
});
