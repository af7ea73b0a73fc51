import { memo, type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Track } from "@/domain/route/track";
import { MORE_BUSES } from "@/domain/route/wording";
import { MARGIN } from "@/theme/metrics";
import { TimingsNotice } from "../timings/TimingsNotice";
import { BottomSheet } from "../ui/BottomSheet";
import { AccentChip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Notice } from "../ui/Notice";
import { useSurfaces } from "../ui/surfaces";
import { FocusControls } from "./FocusControls";
import { FullLadder } from "./FullLadder";
import type { LadderProps } from "./Ladder";
import { NearbyLadder } from "./NearbyLadder";
import { ServiceFacts } from "./ServiceFacts";

interface RoutePanelProps extends LadderProps {
  tracks: readonly Track[];
  /** Says why the route did not open where it was asked to. */
  caveat: string | null;
  /** At rest, and pulled up. */
  heights: readonly number[];
  isPulledUp: boolean;
  onPull: (isUp: boolean) => void;
}

export const RoutePanel = memo(function RoutePanel(props: RoutePanelProps): ReactElement {
  const { tracks, caveat, heights, isPulledUp, onPull, ...ladder } = props;
  const { focus, live } = ladder;
  const surfaces = useSurfaces();
  const { bottom } = useSafeAreaInsets();
  const [showsTimetable, setShowsTimetable] = useState(false);
  const showsEveryStop = isPulledUp && !showsTimetable;

  const pull = (isUp: boolean): void => {
    setShowsTimetable(false);
    onPull(isUp);
  };

  return (
    <BottomSheet label="Route" heights={heights} level={Number(isPulledUp)} onLevelChange={(level) => pull(level > 0)}>
      <ScrollView
        style={showsEveryStop && styles.aboveLadder}
        contentContainerStyle={!showsEveryStop && { paddingBottom: bottom }}
      >
        <View style={styles.controls}>
          <FocusControls {...ladder} tracks={tracks} room={Math.min(...heights)} />
          {caveat !== null && <Notice tone="accent" icon="information-circle-outline" title={caveat} />}
          <TimingsNotice feed={live.feed} />
          {showsEveryStop && live.hasMore && <AccentChip icon="bus" label={MORE_BUSES} />}
        </View>
        {isPulledUp ? (
          <ServiceFacts focus={focus} isOpen={showsTimetable} onToggle={() => setShowsTimetable(!showsTimetable)} />
        ) : (
          <NearbyLadder {...ladder} onShowAll={() => pull(true)} />
        )}
      </ScrollView>
      {showsEveryStop && (
        <View style={[layout.fill, surfaces.ruledAbove]}>
          <FullLadder {...ladder} />
        </View>
      )}
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  // With large text the controls scroll, and leave the ladder its share.
  aboveLadder: { flexGrow: 0, flexShrink: 0, maxHeight: "54%" },
  controls: { gap: 8, paddingHorizontal: MARGIN, paddingBottom: 8 },
});
