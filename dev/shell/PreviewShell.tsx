import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { App } from "@/app/App";
import { layout } from "@/components/ui/layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { joinParts } from "@/domain/text";
import type { Services } from "@/services/Services";
import brand from "@/theme/brand.json";
import { ControlPanel } from "../controls/ControlPanel";
import type { Controls } from "../controls/controls";
import type { PreviewConfig } from "../server/protocol";
import type { TestStore } from "../store/testStore";
import { TestStoreDialog } from "../store/TestStoreDialog";

/** Wider than a tablet held upright, which gets the app alone. */
const NARROWEST_DESK = 900;
const PHONE = { width: 390, height: 844, bezel: 10 };

export interface Preview {
  services: Services & { entitlements: TestStore };
  controls: Controls;
  config: PreviewConfig;
  onReset: () => void;
  /** Fetches what a phone would already hold, after which the preview works offline. */
  loadTheRest?: () => Promise<void>;
}

/** The app with its control panel: beside it on a desk, and behind a slim strip on a phone. */
export function PreviewShell({ services, controls, config, onReset, loadTheRest }: Preview): ReactElement {
  const isDesk = useWindowDimensions().width >= NARROWEST_DESK;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [isLoading, setIsLoading] = useState(loadTheRest !== undefined);
  useEffect(() => void Promise.allSettled([loadTheRest?.()]).then(() => setIsLoading(false)), [loadTheRest]);

  const summary = joinParts([config.isSample && "Sample data", config.isLive ? "Live buses" : "Simulated buses"]);
  const panel = <ControlPanel controls={controls} summary={summary} onReset={onReset} />;
  // Made once, so that opening the panel does not render the app again.
  const [app] = useState(() => <App services={services} />);

  return (
    <View style={isDesk ? styles.desk : layout.fill}>
      <View style={isDesk ? styles.phone : layout.fill}>
        <Touchable
          aria-label="Preview controls"
          aria-expanded={isDesk || isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={[styles.strip, isDesk && styles.statusBar]}
        >
          <Text variant="caption" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.stripText}>
            {joinParts([summary, isLoading && "Loading", !isDesk && (isPanelOpen ? "Hide controls" : "Controls")])}
          </Text>
        </Touchable>
        <View role="main" style={styles.app}>
          {app}
          <TestStoreDialog store={services.entitlements} />
          {isPanelOpen && !isDesk && <View style={styles.cover}>{panel}</View>}
        </View>
      </View>
      {isDesk && <View style={styles.sidePanel}>{panel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 40,
    padding: 12,
    backgroundColor: "#DDE2E9",
  },
  phone: {
    width: PHONE.width + 2 * PHONE.bezel,
    height: "100%",
    maxHeight: PHONE.height + 2 * PHONE.bezel,
    overflow: "hidden",
    borderWidth: PHONE.bezel,
    borderColor: brand.night,
    borderRadius: 36,
    backgroundColor: brand.night,
  },
  strip: {
    alignItems: "center",
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + 5,
    paddingBottom: 5,
    backgroundColor: brand.night,
  },
  statusBar: { paddingTop: 0, paddingBottom: 10, pointerEvents: "none" },
  stripText: { color: "#C5CCD6" },
  // The splash screen's colour, until the app draws.
  app: { flex: 1, overflow: "hidden", backgroundColor: brand.night },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: brand.ink },
  sidePanel: { width: 400, maxHeight: "100%", overflow: "hidden", borderRadius: 20, backgroundColor: brand.ink },
});
