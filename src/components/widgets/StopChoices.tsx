import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { type StopChoice, stopChoices } from "@/domain/widgets/stopChoices";
import { useCatalogue } from "@/hooks/useBusData";
import { useFavourites } from "@/hooks/useFavourites";
import { useSetting } from "@/hooks/useSettings";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { LinkRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function StopChoices({ onSearch }: { onSearch: () => void }): ReactElement {
  const [chosen, choose] = useSetting("widgetStopCode");
  const choices = stopChoices(useFavourites(), chosen, useCatalogue());
  return (
    <Section title="Stop to show">
      <LinkRow icon="search" label="Search for a stop" onPress={onSearch} />
      {choices.map((choice) => (
        <ChoiceRow key={choice.code} choice={choice} isChosen={choice.code === chosen} onChoose={choose} />
      ))}
    </Section>
  );
}

interface ChoiceRowProps {
  choice: StopChoice;
  isChosen: boolean;
  onChoose: (stopCode: string) => void;
}

function ChoiceRow({ choice, isChosen, onChoose }: ChoiceRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={choice.spokenLabel}
      aria-checked={isChosen}
      onPress={() => onChoose(choice.code)}
      style={styles.choice}
    >
      <Icon
        name={isChosen ? "checkmark-circle" : "ellipse-outline"}
        size={22}
        colour={isChosen ? "accent" : "outline"}
      />
      <View style={layout.fill}>
        <Text>{choice.name}</Text>
        <Text variant="caption" weight="regular" colour="muted">
          {choice.detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 8 },
});
