import { useCallback, useEffect } from "react";
import type { Animated } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { snapIndex } from "@/domain/sheetSnap";
import { useMotion } from "@/hooks/useMotion";

const DRAG_THRESHOLD = 6;

export interface SheetPosition {
  /** The heights at which the sheet rests, lowest first. */
  heights: readonly number[];
  /** Which of them it is at. */
  level: number;
  onLevelChange: (level: number) => void;
  /** Called once the sheet has slid away. Without it the sheet cannot be dismissed. */
  onDismiss?: () => void;
}

interface SheetMotion {
  height: Animated.Value;
  /** How far the sheet has slid off the bottom of the screen. */
  drop: Animated.Value;
  drag: PanGesture;
  dismiss: () => void;
}

/** Between its heights the sheet resizes, so its list always ends on screen. Below them it slides. */
export function useSheetMotion({ heights, level, onLevelChange, onDismiss }: SheetPosition): SheetMotion {
  const lowest = Math.min(...heights);
  const resting = heights[level] ?? lowest;
  const [height, resizeTo] = useMotion(resting, "layout");
  const [drop, dropTo] = useMotion(onDismiss ? resting : 0);

  useEffect(() => dropTo(0), [dropTo]);
  useEffect(() => resizeTo(resting), [resizeTo, resting]);
  const dismiss = useCallback(() => dropTo(resting, onDismiss), [dropTo, onDismiss, resting]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      const shown = Math.min(resting - translationY, Math.max(...heights));
      height.setValue(Math.max(shown, lowest));
      if (onDismiss) drop.setValue(Math.max(0, lowest - shown));
    })
    .onEnd(({ translationY, velocityY }) => {
      const release = { height: resting - translationY, velocity: -velocityY };
      const nextLevel = snapIndex(onDismiss ? [...heights, 0] : heights, release);
      const nextHeight = heights[nextLevel];
      if (nextHeight === undefined) return dismiss();
      dropTo(0);
      resizeTo(nextHeight);
      onLevelChange(nextLevel);
    });

  return { height, drop, drag, dismiss };
}
