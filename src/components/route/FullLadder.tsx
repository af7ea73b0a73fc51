import { memo, type ReactElement, useDeferredValue, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSize } from "@/hooks/useSize";
import { TOUCH_TARGET } from "@/theme/metrics";
import { layout } from "../ui/layout";
import { Ladder, type LadderProps } from "./Ladder";

/** Every stop. A hundred rows take a while, so they follow a moment behind the rest of the panel. */
export function FullLadder(props: LadderProps): ReactElement | null {
  const deferred = useDeferredValue<LadderProps | null>(props, null);
  return deferred && <ScrollingLadder {...deferred} />;
}

/** Scrolls only when the focus stop moves out of sight, so that a tapped row stays under the thumb. */
const ScrollingLadder = memo(function ScrollingLadder(props: LadderProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [size, onLayout] = useSize();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusSpot = useRef<View>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (!size || !content.current) return;
    focusSpot.current?.measureLayout(content.current, (_, top) => {
      const isInSight = top >= offset.current && top + TOUCH_TARGET <= offset.current + size.height;
      if (isInSight) return;
      offset.current = Math.max(0, top - (size.height - TOUCH_TARGET) / 2);
      scroller.current?.scrollTo({ y: offset.current, animated: false });
    });
  }, [props.focus, size]);

  return (
    <ScrollView
      ref={scroller}
      style={layout.fill}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={content} collapsable={false} role="group" aria-label="All stops" style={{ paddingBottom: bottom + 8 }}>
        <Ladder {...props} calls={props.focus.track.calls} focusRef={focusSpot} />
      </View>
    </ScrollView>
  );
});
