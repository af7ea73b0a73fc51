import { createContext, useCallback, useContext, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/domain/map/camera";

/** A view's size, once laid out, and its `onLayout`. A hidden screen keeps the size that it last had. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (height > 0) setSize((last) => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}

export const RootSizeContext = createContext<Size | null>(null);

/** The size of the app's root view, so that a full-size screen can render without waiting for its own layout. */
export function useRootSize(): Size | null {
  return useContext(RootSizeContext);
}
