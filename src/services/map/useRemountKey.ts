import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { Platform } from "react-native";

/**
 * On Android, leaving a screen detaches its map view, which fires `onMapReady` after each attach. A view that is
 * detached before that event loses its children, including the tile overlay, permanently (`onDetachedFromWindow` in
 * react-native-maps' MapView.java). `remountKey` changes when the screen regains focus after such a detach.
 */
export function useRemountKey(): { remountKey: number; markMapReady: () => void } {
  const [remountKey, setRemountKey] = useState(0);
  const isMapReady = useRef(false);
  const needsRemount = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (needsRemount.current) setRemountKey((key) => key + 1);
      isMapReady.current = false;
      return () => {
        needsRemount.current = Platform.OS === "android" && !isMapReady.current;
      };
    }, []),
  );

  const markMapReady = (): void => {
    isMapReady.current = true;
  };
  return { remountKey, markMapReady };
}
