import { Fragment, type ReactElement, type Ref } from "react";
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
  /** Given the spot just above the focus stop. */
  focusRef?: Ref<View>;
}

/** Stops in order, each followed by the buses that have reached it and not the next. */
export function Ladder({ calls, focusRef, focus, live, onFocus, onOpenStop }: LadderProps & SomeCalls): ReactElement {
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
            {isFocus && <View ref={focusRef} collapsable={false} />}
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
