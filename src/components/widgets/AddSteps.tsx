import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import type { WidgetKind } from "@/domain/widgets/brief";
import kinds from "@/domain/widgets/kinds.json";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { layout } from "../ui/layout";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

export function AddSteps({ kind }: { kind: WidgetKind }): ReactElement {
  const styles = useStyles();
  const { label } = kinds[kind];
  const steps = [
    "Touch and hold an empty part of your home screen.",
    ...Platform.select({
      ios: ["Tap + or Edit, then find Tiba. It needs iOS 17 or later.", `Swipe to ${label}, and tap Add Widget.`],
      default: ["Tap Widgets, then find Tiba.", `Drag ${label} into place, and pull its edges to resize it.`],
    }),
  ];
  return (
    <Section title="Add it to your home screen">
      {steps.map((step, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" weight="bold" colour="accent" tabular>
              {index + 1}
            </Text>
          </View>
          <Text style={layout.fill}>{step}</Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  step: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  number: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accentTint,
  },
}));
