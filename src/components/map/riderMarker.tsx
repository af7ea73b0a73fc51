import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LatLon } from "@/domain/geo";
import { CENTRE_ANCHOR, type MapMarker } from "@/domain/map/surface";
import { RADIUS } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { LAYERS, THUMB_SIZE } from "./markerLayout";

export function riderMarker(position: LatLon): MapMarker<ReactNode> {
  return {
    id: "rider",
    position,
    size: THUMB_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: LAYERS.rider,
    label: "You are here",
    look: "rider",
    content: <RiderDot />,
  };
}

function RiderDot(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  halo: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.round, backgroundColor: colours.accent, opacity: 0.22 },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colours.card,
    borderRadius: RADIUS.round,
    backgroundColor: colours.accent,
  },
}));
