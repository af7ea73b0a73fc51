import type { ReactElement } from "react";
import { View } from "react-native";
import type { IncidentType } from "@/domain/incidents/incident";
import { RADIUS } from "@/theme/metrics";
import type { ColourName } from "@/theme/palette";
import { themedStyles, useTheme } from "@/theme/theme";
import { Icon, type IconName } from "../ui/Icon";

const SYMBOLS: Record<IncidentType, { icon: IconName; fill: ColourName }> = {
  accident: { icon: "warning", fill: "danger" },
  roadworks: { icon: "construct", fill: "warning" },
  breakdown: { icon: "car", fill: "text" },
  other: { icon: "alert", fill: "muted" },
};

export function IncidentSymbol({ type, size }: { type: IncidentType; size: number }): ReactElement {
  const { icon, fill } = SYMBOLS[type];
  const backgroundColor = useTheme().colours[fill];
  return (
    <View style={[useStyles().disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} colour="card" />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colours.card,
    borderRadius: RADIUS.round,
  },
}));
