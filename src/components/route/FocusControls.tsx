import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Track } from "@/domain/route/track";
import { useSurfaces } from "../ui/surfaces";
import { DirectionSwitch } from "./DirectionSwitch";
import { FocusTimings } from "./FocusTimings";
import type { LadderProps } from "./Ladder";
import { Stepper } from "./Stepper";

interface FocusControlsProps extends LadderProps {
  tracks: readonly Track[];
  /** The resting panel's height. Once large text has outgrown it, the timings go first. */
  room: number;
}

export function FocusControls({ tracks, focus, live, room, onFocus, onOpenStop }: FocusControlsProps): ReactElement {
  const surfaces = useSurfaces();
  const [isCramped, setIsCramped] = useState(false);
  return (
    <View
      style={[styles.controls, isCramped && styles.reversed]}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > room && setIsCramped(true)}
    >
      <DirectionSwitch tracks={tracks} focus={focus} onFocus={onFocus} />
      <View style={[surfaces.card, styles.card, isCramped && styles.reversed]}>
        <Stepper focus={focus} onFocus={onFocus} onOpenStop={onOpenStop} />
        <View style={surfaces.ruledAbove} />
        <FocusTimings focus={focus} live={live} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  reversed: { flexDirection: "column-reverse" },
  card: { gap: 8, padding: 8 },
});
