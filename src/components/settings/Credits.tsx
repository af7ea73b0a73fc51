import type { ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import { formatDatasetDate } from "@/domain/datasetDate";
import { joinParts } from "@/domain/text";
import { showToast } from "@/hooks/toast";
import { useDataVersions } from "@/hooks/useBusData";
import { useMapCredit } from "@/hooks/useMapArt";
import { LinkRow } from "../ui/Row";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

const OPEN_DATA_LICENCE = "https://datamall.lta.gov.sg/content/datamall/en/SingaporeOpenDataLicence.html";
const OPENSTREETMAP_COPYRIGHT = "https://www.openstreetmap.org/copyright";

const DRAWN_MAP_SOURCES =
  "Map data © OpenStreetMap contributors, under the Open Database Licence, in the OpenMapTiles schema. " +
  "Coastlines from the Singapore Land Authority, the Department of Statistics Malaysia and HDX. " +
  "Rail lines from LTA and URA data, compiled by cheeaun/sgraildata. Satellite imagery from USGS/NASA Landsat 8.";

/** The notices that the data's licences require. */
export function Credits(): ReactElement {
  const installed = useDataVersions()?.installed;
  const mapCredit = useMapCredit("default")?.text ?? "";
  const isDrawnMap = mapCredit.includes("OpenStreetMap");
  const busCredit = joinParts(
    [
      "Contains information from the Land Transport Authority’s DataMall, under the Singapore Open Data Licence 1.0.",
      "Bus Arrival and Traffic Incidents are accessed as you use Tiba.",
      installed &&
        `Bus Stops, Bus Services and Bus Routes were accessed on ${formatDatasetDate(installed.datasetDate)}.`,
      "Tiba is not made or endorsed by LTA.",
    ],
    " ",
  );
  return (
    <>
      <Section title="Bus data">
        <Paragraph text={busCredit} />
        <WebLink label="Singapore Open Data Licence" url={OPEN_DATA_LICENCE} />
      </Section>
      {mapCredit !== "" && (
        <Section title="Map">
          <Paragraph text={isDrawnMap ? DRAWN_MAP_SOURCES : mapCredit} />
          {isDrawnMap && <WebLink label="OpenStreetMap copyright" url={OPENSTREETMAP_COPYRIGHT} />}
        </Section>
      )}
      <Section title="Privacy">
        <Paragraph text="Tiba has no accounts and no analytics. Your location and favourites stay on your phone; LTA is sent only the codes of the stops you look at." />
      </Section>
      <Section title="Type and icons">
        <Paragraph text="Inter, by the Inter Project Authors, under the SIL Open Font Licence 1.1. Ionicons, by Ionic, under the MIT Licence." />
      </Section>
    </>
  );
}

function Paragraph({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" weight="regular" style={styles.paragraph}>
      {text}
    </Text>
  );
}

function WebLink({ label, url }: { label: string; url: string }): ReactElement {
  const open = (): void => {
    Linking.openURL(url).catch(() => showToast({ kind: "error", message: "No browser could open that page." }));
  };
  return <LinkRow label={label} endIcon="open-outline" onPress={open} />;
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: 12, lineHeight: 20 },
});
