import { type ReactElement, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Logo } from "@/components/ui/Logo";
import { SectionTitle } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Controls, ControlValues } from "./controls";

type ChoiceName = Exclude<keyof ControlValues, "ownsPro">;

const CHOICES: {
  [Name in ChoiceName]: { name: Name; title: string; labels: Record<ControlValues[Name], string> };
}[ChoiceName][] = [
  {
    name: "place",
    title: "Place",
    labels: {
      own: "This device’s",
      Orchard: "Orchard",
      "Raffles Place": "Raffles Place",
      Tampines: "Tampines",
      "Jurong East": "Jurong East",
      Woodlands: "Woodlands",
      "Kuala Lumpur": "Abroad",
      denied: "Denied",
    },
  },
  { name: "network", title: "Network", labels: { online: "Connected", offline: "Flight mode" } },
  {
    name: "api",
    title: "LTA’s answers",
    labels: {
      normal: "Normal",
      night: "No buses running",
      slow: "Too slow",
      refuse: "Key refused",
      rubbish: "Rubbish",
      quota: "Over quota",
    },
  },
  {
    name: "store",
    title: "App store (Pro is re-checked on reload)",
    labels: { grant: "Grants", refuse: "Refuses", cancel: "Cancels", revoke: "Revokes", unreachable: "Unreachable" },
  },
  { name: "dataset", title: "Dataset download", labels: { good: "Good", truncated: "Truncated", refused: "Refused" } },
];

interface ControlPanelProps {
  controls: Controls;
  /** What is simulated. */
  summary: string;
  onReset: () => void;
}

export function ControlPanel({ controls, summary, onReset }: ControlPanelProps): ReactElement {
  const values = useSyncExternalStore(controls.subscribe, controls.get);
  return (
    <ScrollView role="complementary" aria-label="Preview controls" contentContainerStyle={styles.panel}>
      <View style={layout.row}>
        <Logo size={44} />
        <View style={layout.fill}>
          <Text variant="heading">Tiba preview</Text>
          <Text variant="label" colour="muted">
            {summary}
          </Text>
        </View>
      </View>
      {CHOICES.map(({ name, title, labels }) => (
        <View key={name} style={styles.choice}>
          <SectionTitle>{title}</SectionTitle>
          <View role="radiogroup" aria-label={title} style={layout.wrappingRow}>
            {Object.entries(labels).map(([value, label]) => (
              <Button
                key={value}
                shape="pill"
                role="radio"
                aria-checked={values[name] === value}
                tone={values[name] === value ? "primary" : "tinted"}
                label={label}
                onPress={() => controls.set({ [name]: value })}
                style={styles.option}
              />
            ))}
          </View>
        </View>
      ))}
      <Button tone="danger" label="Reset to a fresh install" onPress={onReset} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 18, padding: 20 },
  choice: { gap: 8 },
  option: { minHeight: 34 },
});
