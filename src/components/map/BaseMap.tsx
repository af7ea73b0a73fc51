import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, type Ref, Suspense, useDeferredValue, useMemo, useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoiseWeakly } from "@/domain/map/memoiseWeakly";
import type { MapHandle, MapMarker, MapScene, MapStatus } from "@/domain/map/surface";
import { useIsScreenVisible } from "@/hooks/useDevice";
import { useMapCredit } from "@/hooks/useMapArt";
import { useServices } from "@/hooks/useServices";
import { useMapStyle } from "@/hooks/useSettings";
import { themedStyles, useTheme } from "@/theme/theme";
import { Text } from "../ui/Text";
import { MapStatusCard } from "./MapStatusCard";

const DARK_STYLES: readonly MapStyle[] = ["night", "satellite"];

interface BaseMapProps extends Omit<MapScene<ReactNode>, "mapStyle" | "onStatusChange"> {
  ref?: Ref<MapHandle>;
}

/** The map in the rider's style, filling its parent, with its credit and any reason that it cannot be drawn. */
export function BaseMap(scene: BaseMapProps): ReactElement {
  const { Surface } = useServices().map;
  const styles = useStyles();
  const mapStyle = useMapStyle();
  const credit = useMapCredit(mapStyle);
  const [status, setStatus] = useState<MapStatus>({ kind: "ready" });
  const [attempt, setAttempt] = useState(0);
  const isVisible = useIsScreenVisible();

  // A marker is drawn again only when its look changes, and a new theme changes them all.
  const { scheme, accent } = useTheme();
  const inTheme = useMemo(
    () => memoiseWeakly((marker: MapMarker<ReactNode>) => ({ ...marker, look: `${marker.look}/${scheme}/${accent}` })),
    [accent, scheme],
  );

  // Deferred, the screen paints first, and the lazy surface shows no fallback, which React would hold for 300 ms.
  const hasPainted = useDeferredValue(true, false);

  return (
    <View style={styles.map}>
      {isVisible && status.kind === "ready" && <StatusBar style={DARK_STYLES.includes(mapStyle) ? "light" : "dark"} />}
      <Suspense>
        {hasPainted && (
          <Surface
            key={attempt}
            mapStyle={mapStyle}
            onStatusChange={setStatus}
            {...scene}
            markers={scene.markers.map(inTheme)}
          />
        )}
      </Suspense>
      <View style={[styles.uncovered, scene.padding]}>
        {status.kind !== "ready" && <MapStatusCard status={status} onRetry={() => setAttempt(attempt + 1)} />}
      </View>
      {credit && credit.text !== "" && (
        <View style={[styles.credit, { bottom: scene.padding.bottom }]}>
          {credit.logoUri !== null && <Image source={{ uri: credit.logoUri }} aria-hidden style={styles.logo} />}
          <Text variant="caption" colour="muted" allowFontScaling={false} style={styles.creditText}>
            {credit.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  map: { ...StyleSheet.absoluteFill, backgroundColor: colours.field },
  uncovered: { position: "absolute", alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  credit: {
    position: "absolute",
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "96%",
    margin: 6,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 5,
    backgroundColor: colours.card,
    pointerEvents: "none",
  },
  creditText: { flexShrink: 1, fontSize: 10 },
  logo: { width: 16, height: 16 },
}));
