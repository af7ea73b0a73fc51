import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { WordingContext } from "@/domain/arrivals/wording";
import type { MapMarker } from "@/domain/map/surface";
import type { RouteBus } from "@/domain/route/approach";
import type { Focus } from "@/domain/route/focus";
import { busTag, speakBus } from "@/domain/route/wording";
import { joinParts } from "@/domain/text";
import { LAYERS } from "../map/markerLayout";
import { BUS_SYMBOL_SIZE, BusSymbol } from "./BusSymbol";
import { BusTag } from "./BusTag";

const SIZE = { width: 128, height: 54 };
const DISTANT_SYMBOL_SIZE = 21;

/** Has two layers for buses on either side of it. */
export const FOCUS_LAYER = LAYERS.selected + 2;
/** A marker cannot grow with its text. The ladder has the same words at full size. */
export const MARKER_TEXT_SCALE = 1.2;

interface Setting {
  focus: Focus;
  wording: WordingContext;
  warning: string | null;
  /** Makes the bus smaller, drops its type, and puts it under the focus stop. */
  isDistant: boolean;
}

/** A bus under its tag, less its position, which changes as it glides. */
export function busMarker(bus: RouteBus, setting: Setting): Omit<MapMarker<ReactNode>, "position"> {
  const { focus, wording, warning, isDistant } = setting;
  const tag = { ...busTag(bus, wording), ...(isDistant && { busType: null }) };
  const symbolSize = isDistant ? DISTANT_SYMBOL_SIZE : BUS_SYMBOL_SIZE;
  const isStale = warning !== null;
  return {
    id: bus.id,
    size: SIZE,
    anchor: { x: 0.5, y: 1 - symbolSize / 2 / SIZE.height },
    zIndex: FOCUS_LAYER + (isDistant ? -2 : 1) + Number(bus.timing === "reported"),
    label: joinParts([speakBus(focus, bus, wording), warning], ". "),
    look: JSON.stringify([tag, isStale, symbolSize]),
    content: (
      <View style={styles.marker}>
        <BusTag {...tag} isStale={isStale} largestTextScale={MARKER_TEXT_SCALE} />
        <BusSymbol isStale={isStale} size={symbolSize} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  marker: { ...SIZE, alignItems: "center", justifyContent: "flex-end", gap: 1 },
});
