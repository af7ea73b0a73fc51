import { type ReactNode, type Ref, useEffect, useEffectEvent, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { type MapViewProps } from "react-native-maps";
import { MAX_ZOOM, MIN_ZOOM } from "@/domain/map/camera";
import type { TileLibrary } from "../tiles/tileLibrary";
import type { MapSurfaceProps } from "./MapService";
import { PhoneLines } from "./PhoneLines";
import { PhoneMarker } from "./PhoneMarker";
import { PhoneTiles } from "./PhoneTiles";
import { fromCoordinate } from "./region";
import { usePhoneCamera } from "./usePhoneCamera";
import { useRemountKey } from "./useRemountKey";
import { useUnpackedTiles } from "./useUnpackedTiles";

interface Props extends MapSurfaceProps {
  library: TileLibrary;
  hasGoogleKey: boolean;
}

/** A flat, north-up view with none of the platform's own controls. */
const BARE_VIEW: MapViewProps = {
  rotateEnabled: false,
  pitchEnabled: false,
  showsCompass: false,
  showsIndoors: false,
  showsBuildings: false,
  toolbarEnabled: false,
  moveOnMarkerPress: false,
};

/** Android takes only whole zooms. On iOS the library counts zoom differently, so the camera springs back instead. */
const ANDROID_VIEW: MapViewProps = { mapType: "none", minZoomLevel: Math.floor(MIN_ZOOM), maxZoomLevel: MAX_ZOOM };

export function PhoneSurface(props: Props): ReactNode {
  const { remountKey, markMapReady } = useRemountKey();
  return <MapFrame key={remountKey} {...props} onMapReady={markMapReady} />;
}

function MapFrame({ onMapReady, ...props }: Props & { onMapReady: () => void }): ReactNode {
  const mapView = useRef<MapView>(null);
  const { frameProps, mapProps } = usePhoneCamera(mapView, props, onMapReady);
  const lacksKey = Platform.OS === "android" && !props.hasGoogleKey;

  return (
    <View style={StyleSheet.absoluteFill} {...frameProps}>
      {lacksKey ? (
        <NoGoogleKey onStatusChange={props.onStatusChange} />
      ) : (
        mapProps && <NativeMap scene={props} ref={mapView} {...mapProps} />
      )}
    </View>
  );
}

function NativeMap({ scene, ...viewProps }: MapViewProps & { scene: Props; ref: Ref<MapView> }): ReactNode {
  const { library, mapStyle, lines, markers, onPress, onStatusChange } = scene;
  const tiles = useUnpackedTiles(library, mapStyle, onStatusChange);

  return (
    <MapView
      {...BARE_VIEW}
      {...(Platform.OS === "android" && ANDROID_VIEW)}
      {...viewProps}
      style={StyleSheet.absoluteFill}
      onPress={({ nativeEvent }) => onPress?.(fromCoordinate(nativeEvent.coordinate))}
    >
      <PhoneTiles tiles={tiles} />
      <PhoneLines lines={lines} />
      {markers.map((marker) => (
        // A new zIndex mounts a new marker, since the native views take badly to being reordered.
        <PhoneMarker key={`${marker.id} ${marker.zIndex}`} {...marker} />
      ))}
    </MapView>
  );
}

function NoGoogleKey({ onStatusChange }: Pick<Props, "onStatusChange">): null {
  const report = useEffectEvent(onStatusChange);
  useEffect(() => void report({ kind: "noGoogleKey" }), []);
  return null;
}
