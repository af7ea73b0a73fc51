import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BoardRow } from "@/domain/arrivals/board";
import { destinationOf } from "@/domain/arrivals/rowContent";
import { speakService } from "@/domain/arrivals/wording";
import { useStopNamer } from "@/hooks/useBusData";
import { ServiceNumber } from "../timings/ServiceNumber";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Section, SectionTitle } from "../ui/Section";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { FieldError } from "./FieldError";

interface ServicesFieldProps {
  rows: readonly BoardRow[];
  chosenKeys: readonly string[];
  error: string | undefined;
  onChange: (rowKeys: string[]) => void;
}

export function ServicesField({ rows, chosenKeys, error, onChange }: ServicesFieldProps): ReactElement {
  const nameOf = useStopNamer();
  const hasAll = chosenKeys.length === rows.length;
  return (
    <View style={styles.group}>
      <View style={[layout.wrappingRow, styles.heading]}>
        <SectionTitle>{`Services · ${chosenKeys.length} selected`}</SectionTitle>
        <Button
          shape="link"
          label={hasAll ? "Select none" : "Select all"}
          onPress={() => onChange(hasAll ? [] : rows.map((row) => row.key))}
        />
      </View>
      <FieldError message={error} />
      <Section>
        {rows.map((row) => {
          const isChosen = chosenKeys.includes(row.key);
          return (
            <Touchable
              key={row.key}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={speakService(row.serviceNo, nameOf(row.destinationCode))}
              onPress={() =>
                onChange(isChosen ? chosenKeys.filter((key) => key !== row.key) : [...chosenKeys, row.key])
              }
              style={[layout.row, styles.row]}
            >
              <View style={[layout.wrappingRow, layout.fill]}>
                <View style={styles.number}>
                  <ServiceNumber service={row} />
                </View>
                <Text variant="label" weight="regular" colour="muted" style={styles.destination}>
                  {row.loopVia ? destinationOf(row, nameOf) : `to ${destinationOf(row, nameOf)}`}
                </Text>
              </View>
              <Icon
                name={isChosen ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                colour={isChosen ? "accent" : "outline"}
              />
            </Touchable>
          );
        })}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  heading: { justifyContent: "space-between", marginVertical: -8 },
  row: { minHeight: 50, paddingVertical: 6 },
  number: { minWidth: 64 },
  destination: { flexGrow: 1, flexBasis: 140 },
});
