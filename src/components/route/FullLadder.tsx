import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Focus } from "@/domain/route/focus";
import { useSize } from "@/hooks/useSize";
import { TOUCH_TARGET } from "@/theme/metrics";
import { layout } from "../ui/layout";
import { withDeferredRender } from "../ui/withDeferredRender";
import { Ladder, type LadderProps } from "./Ladder";

/** Buses come and go above the rows in sight, and must not shift them. */
const HOLD_POSITION = { minIndexForVisible: 0 };

/** Keeps the stops before the focus in sight, even if the panel is still rising when the ladder is placed. */
const LEAST_LEAD = 3 * TOUCH_TARGET;

/** Every stop. It scrolls only when the focus moves to a stop out of sight, so a tapped row stays under the thumb. */
export const FullLadder = withDeferredRender(function FullLadder(props: LadderProps): ReactElement {
  const { focus } = props;
  const { bottom } = useSafeAreaInsets();
  const [size, onLayout] = useSize();
  const [spot, setSpot] = useState<{ focus: Focus; top: number }>();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (!size || !spot) return;
    const room = size.height - TOUCH_TARGET;
    if (spot.top >= offset.current && spot.top <= offset.current + room) return;
    offset.current = Math.max(0, spot.top - Math.max(room / 2, LEAST_LEAD));
    scroller.current?.scrollTo({ y: offset.current, animated: false });
  }, [size, spot]);

  return (
    <ScrollView
      ref={scroller}
      role="group"
      aria-label="All stops"
      style={layout.fill}
      contentContainerStyle={{ paddingBottom: bottom + 8 }}
      maintainVisibleContentPosition={HOLD_POSITION}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <Ladder
        {...props}
        calls={focus.track.calls}
        onFocusPlaced={(top) => spot?.focus !== focus && setSpot({ focus, top })}
      />
    </ScrollView>
  );
});
