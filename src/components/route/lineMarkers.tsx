import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { CENTRE_ANCHOR, type MapMarker } from "@/domain/map/surface";
import type { Focus } from "@/domain/route/focus";
import { type Arrow, spotOf, STOP_SPACING } from "@/domain/route/signs";
import { speakCall } from "@/domain/route/wording";
import { RADIUS } from "@/theme/metrics";
import { themedStyles, useTheme } from "@/theme/theme";
import { LAYERS, THUMB_SIZE } from "../map/markerLayout";
import { Text } from "../ui/Text";
import { FOCUS_LAYER, MARKER_TEXT_SCALE } from "./busMarker";
import { StopDot, type StopKind } from "./StopDot";

type Marker = MapMarker<ReactNode>;

const STOP_SIZE = { width: STOP_SPACING, height: STOP_SPACING };
const ARROW_SIZE = { width: 18, height: 18 };
const NAME_SIZE = { width: 170, height: 22 };

export function stopMarker({ track, call }: Focus, kind: StopKind, onPress: () => void): Marker {
  return {
    id: `${kind}/${call.stop.code}/${call.visit}`,
    position: spotOf(track, call),
    size: STOP_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: LAYERS.stop,
    label: speakCall(track, call),
    onPress,
    look: kind,
    content: <StopDot kind={kind} />,
  };
}

export function focusMarker(focus: Focus, onPress: () => void): Marker {
  return {
    ...stopMarker(focus, "focus", onPress),
    id: "focus",
    size: THUMB_SIZE,
    zIndex: FOCUS_LAYER,
    label: `All buses at ${focus.call.stop.name}`,
    content: <FocusSymbol />,
  };
}

/** Hangs under one of the route's ends. */
export function nameMarker({ track, call }: Focus): Marker {
  return {
    id: `name/${call.stop.code}`,
    position: spotOf(track, call),
    size: NAME_SIZE,
    anchor: { x: 0.5, y: -0.5 },
    zIndex: LAYERS.incident,
    label: null,
    look: call.stop.name,
    content: <EndName name={call.stop.name} />,
  };
}

export function arrowMarker({ position, degrees }: Arrow, index: number): Marker {
  return {
    id: `arrow/${index}`,
    position,
    size: ARROW_SIZE,
    anchor: CENTRE_ANCHOR,
    zIndex: LAYERS.name,
    label: null,
    look: String(degrees),
    content: <ArrowHead degrees={degrees} />,
  };
}

function FocusSymbol(): ReactElement {
  return (
    <>
      <View style={useStyles().halo} />
      <StopDot kind="focus" />
    </>
  );
}

function EndName({ name }: { name: string }): ReactElement {
  return (
    <View style={useStyles().name}>
      <Text
        variant="caption"
        weight="semibold"
        colour="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MARKER_TEXT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
}

function ArrowHead({ degrees }: { degrees: number }): ReactElement {
  const { accent, card } = useTheme().colours;
  return (
    <Svg {...ARROW_SIZE} viewBox="-9 -9 18 18">
      <Path d="M6.5 0L-5 6L-2.5 0L-5-6z" transform={`rotate(${degrees})`} fill={accent} stroke={card} />
    </Svg>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  halo: { position: "absolute", inset: 3, borderRadius: RADIUS.round, backgroundColor: colours.accent, opacity: 0.25 },
  name: {
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colours.card,
  },
}));
