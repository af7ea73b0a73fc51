import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { groupBy } from "@/domain/collections";
import type { Focus } from "@/domain/route/focus";
import { callReached, type TrackCall } from "@/domain/route/track";
import type { LiveBuses } from "@/hooks/route/useLiveBuses";
import { BusRung, StopRung } from "./LadderRows";

export interface LadderProps {
  focus: Focus;
  live: LiveBuses;
  onFocus: (focus: Focus) => void;
  onOpenStop: (stopCode: string) => void;
}

interface SomeCalls {
  calls: readonly TrackCall[];
  /** Told how far down the focus stop's row begins. */
  onFocusPlaced?: (top: number) => void;
}

/** Stops in order, each followed by the buses that have reached it and not the next. */
export function Ladder(props: LadderProps & SomeCalls): ReactElement {
  const { calls, focus, live, onFocus, onOpenStop, onFocusPlaced } = props;
  const { track } = focus;
  const busesAfter = groupBy(live.buses, ({ metres }) =>
    Math.min(callReached(track, metres).sequence, track.last.sequence - 1),
  );
  const openStop = ({ call }: Focus): void => onOpenStop(call.stop.code);
  return (
    <>
      {calls.map((call) => {
        const isFocus = call === focus.call;
        return (
          <Fragment key={`${call.stop.code}/${call.visit}`}>
            {isFocus && onFocusPlaced && (
              <View
                key={`${track.service.serviceNo}/${track.route.direction}`}
                onLayout={({ nativeEvent }) => onFocusPlaced(nativeEvent.layout.y)}
              />
            )}
            <StopRung track={track} call={call} isFocus={isFocus} onPress={isFocus ? openStop : onFocus} />
            {busesAfter.get(call.sequence)?.map((bus) => (
              <BusRung key={bus.id} focus={focus} bus={bus} isStale={live.warning !== null} />
            ))}
          </Fragment>
        );
      })}
    </>
  );
}
