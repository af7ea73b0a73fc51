import { type ReactElement, type ReactNode, useRef } from "react";
import { Animated, type GestureResponderEvent, Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useBackButton } from "@/hooks/useBackButton";
import { CONTENT_COLUMN, MARGIN, RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { themedStyles } from "@/theme/theme";
import { IconButton } from "./IconButton";
import { type SheetPosition, useSheetMotion } from "./useSheetMotion";

interface BottomSheetProps extends SheetPosition {
  label: string;
  /** Drags the sheet, as the grip above it does. */
  header?: ReactNode;
  /** Dims what is behind it, where a tap then dismisses it. */
  isModal?: boolean;
  /** What Android's Back does, if not to dismiss the sheet. */
  onBack?: () => void;
  children: ReactNode;
}

/** Lies over the bottom of its parent, so render it last. */
export function BottomSheet({ label, header, isModal, onBack, children, ...position }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const { height, drop, drag, dismiss } = useSheetMotion(position);
  const scrimOpacity = drop.interpolate({ inputRange: [0, Math.min(...position.heights)], outputRange: [1, 0] });
  useBackButton(onBack ?? (position.onDismiss && dismiss));

  return (
    <View style={styles.overlay}>
      {isModal && (
        <Animated.View aria-hidden style={[styles.scrim, { opacity: scrimOpacity }]}>
          <Pressable tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
        </Animated.View>
      )}
      <Animated.View style={[CONTENT_COLUMN, { transform: [{ translateY: drop }] }]}>
        <Animated.View
          role={position.onDismiss ? "dialog" : "region"}
          aria-label={label}
          style={[styles.sheet, { height }]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <Grip {...position} />
              {header !== undefined && (
                <View style={[styles.header, position.onDismiss && styles.closable]}>{header}</View>
              )}
            </View>
          </GestureDetector>
          {position.onDismiss && (
            <IconButton icon="close-circle" colour="outline" label="Close" onPress={dismiss} style={styles.close} />
          )}
          {children}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const LONGEST_TAP_TRAVEL = 6;

/** Also a button, for riders who cannot drag. */
function Grip({ heights, level, onLevelChange }: SheetPosition): ReactElement {
  const styles = useStyles();
  const pressedAtY = useRef<number | null>(null);
  const nextLevel = (level + 1) % heights.length;

  // A pointer that has dragged the sheet still ends in a press.
  const step = ({ nativeEvent: { pageY } }: GestureResponderEvent): void => {
    const hasDragged = Math.abs(pageY - (pressedAtY.current ?? pageY)) > LONGEST_TAP_TRAVEL;
    pressedAtY.current = null;
    if (!hasDragged) onLevelChange(nextLevel);
  };

  const bar = <View style={styles.grip} />;
  if (heights.length === 1) return bar;
  return (
    <Pressable
      role="button"
      aria-label={nextLevel > level ? "Expand" : "Collapse"}
      hitSlop={{ bottom: TOUCH_TARGET / 2 }}
      onPointerDown={({ nativeEvent }) => (pressedAtY.current = nativeEvent.pageY)}
      onPress={step}
    >
      {bar}
    </Pressable>
  );
}

const useStyles = themedStyles(({ colours, shadows }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: "flex-end", overflow: "hidden", pointerEvents: "box-none" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colours.card,
    boxShadow: shadows.floating,
  },
  grip: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginVertical: 9.5,
    borderRadius: RADIUS.round,
    backgroundColor: colours.hairline,
  },
  header: { paddingHorizontal: MARGIN, paddingBottom: 10 },
  closable: { paddingRight: TOUCH_TARGET + 8 },
  close: { position: "absolute", top: 18, right: 6 },
}));
