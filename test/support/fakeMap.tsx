import { useEffect, useImperativeHandle } from "react";
import { Pressable } from "react-native";
import { type Camera, visibleBounds } from "@/domain/map/camera";
import type { MapSurfaceProps } from "@/services/map/MapService";

export const SCREEN = { width: 390, height: 760 };

/** A map that draws only its markers. `scene` and `camera` are those of the last surface to render or move. */
export function fakeMap() {
  const map = {
    scene: null as MapSurfaceProps,
    camera: null as Camera,
    getCredit: async () => ({ text: "© OpenStreetMap contributors", logoUri: null }),
    getThumbnail: async () => null,
    moveTo(camera: Partial<Camera>, isByRider = true) {
      map.camera = { centre: camera.centre ?? map.camera.centre, zoom: camera.zoom ?? map.camera.zoom };
      map.scene.onViewportChange(
        { ...map.camera, bounds: visibleBounds(map.camera, SCREEN, map.scene.padding) },
        isByRider,
      );
    },
    Surface(scene: MapSurfaceProps) {
      useEffect(() => {
        const isNew = map.scene?.onStatusChange !== scene.onStatusChange;
        map.scene = scene;
        if (isNew) map.moveTo(scene.initialCamera, false);
      });
      useImperativeHandle(
        scene.ref,
        () => ({ moveCamera: (move) => void setTimeout(() => map.moveTo(move, false)) }),
        [],
      );
      return scene.markers.map(({ id, label, onPress, content }) => (
        <Pressable key={id} role={onPress ? "button" : "img"} aria-label={label} aria-hidden={!label} onPress={onPress}>
          {content}
        </Pressable>
      ));
    },
  };
  return map;
}
