import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatDatasetDate } from "@/domain/datasetDate";
import type { DataVersion } from "@/domain/network";
import { useDataVersions } from "@/hooks/useBusData";
import { ValueRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { DataUpdater } from "./DataUpdater";

export function BusDataSection(): ReactElement {
  const versions = useDataVersions();
  return (
    <Section title="Bus data">
      <ValueRow icon="phone-portrait-outline" label="Installed" value={versions && dateOf(versions.installed)} />
      <ValueRow icon="cube-outline" label="Bundled" value={versions && dateOf(versions.bundled)} />
      <View style={styles.updater}>
        <DataUpdater />
      </View>
    </Section>
  );
}

function dateOf(version: DataVersion | null): string {
  return version ? formatDatasetDate(version.datasetDate) : "None";
}

const styles = StyleSheet.create({
  updater: { paddingVertical: 12 },
});
