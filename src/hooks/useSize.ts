import { useCallback, useState } from "react";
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
