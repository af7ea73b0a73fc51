import { type ComponentRef, memo, type ReactNode, useEffect, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker } from "@/domain/map/surface";
import { MarkerContent } from "./MarkerContent";
import { toCoordinate } from "./region";

export const PhoneMarker = memo(function PhoneMarker(marker: MapMarker<ReactNode>): ReactNode {
  const { position, size, anchor, zIndex, label, onPress, look, content } = marker;
  const nativeMarker = useRef<ComponentRef<typeof Marker>>(null);

  // Android shows a snapshot of the content, and takes a new one by itself only when the layout changes.
  const snapshotLook = useRef(look);
  useEffect(() => {
    if (Platform.OS === "android" && snapshotLook.current !== look) nativeMarker.current?.redraw();
    snapshotLook.current = look;
  }, [look]);

  return (
    <Marker
      ref={nativeMarker}
      coordinate={toCoordinate(position)}
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height }}
      zIndex={zIndex}
      onPress={onPress && (() => onPress())}
      stopPropagation={onPress !== undefined}
      pointerEvents={onPress ? "auto" : "none"}
    >
      <View
        collapsable={false}
        style={[styles.box, size]}
        accessible={label !== null}
        aria-hidden={label === null}
        aria-label={label ?? undefined}
        role={onPress ? "button" : "img"}
        onAccessibilityTap={onPress}
      >
        <MarkerContent look={look}>{content}</MarkerContent>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center" },
});
