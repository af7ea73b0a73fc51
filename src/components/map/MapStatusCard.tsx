import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { MapStatus } from "@/domain/map/surface";
import { MARGIN } from "@/theme/metrics";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { useSurfaces } from "../ui/surfaces";
import { Text } from "../ui/Text";

type Hindrance = Exclude<MapStatus, { kind: "ready" }>;

const STILL_WORKS = "Timings, routes and search still work.";

const WORDS: Record<Hindrance["kind"], { title: string; message: string }> = {
  unpacking: { title: "Getting the map ready", message: "This happens once for each style." },
  diskFull: { title: "No room for the map", message: "Free some space on your phone, then try again." },
  failed: { title: "The map couldn’t be opened", message: STILL_WORKS },
  noTiles: { title: "No map in this version", message: `It was built without map tiles. ${STILL_WORKS}` },
  noGoogleKey: { title: "No map in this version", message: `It was built without a Google Maps key. ${STILL_WORKS}` },
};

export function MapStatusCard({ status, onRetry }: { status: Hindrance; onRetry: () => void }): ReactElement {
  const { title, message } = WORDS[status.kind];
  return (
    <View style={[useSurfaces().floating, styles.card]}>
      <Text variant="headline" centred>
        {title}
      </Text>
      <Text variant="label" weight="regular" colour="muted" centred>
        {message}
      </Text>
      {status.kind === "unpacking" && <ProgressBar label={title} fraction={status.fraction} />}
      {(status.kind === "diskFull" || status.kind === "failed") && <Button label="Try again" onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: "86%", maxWidth: 300, gap: 8, padding: MARGIN },
});
