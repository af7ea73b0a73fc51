import type { ReactElement } from "react";
import { countOf } from "@/domain/text";
import { Button } from "../ui/Button";
import { withDeferredRender } from "../ui/withDeferredRender";
import { Ladder, type LadderProps } from "./Ladder";

const STOPS_SHOWN = 4;
const STOPS_BEFORE_FOCUS = 2;

interface NearbyLadderProps extends LadderProps {
  onShowAll: () => void;
}

/** The stops either side of the focus, for the panel at rest. */
export const NearbyLadder = withDeferredRender(function NearbyLadder({
  onShowAll,
  ...ladder
}: NearbyLadderProps): ReactElement {
  const { track, call } = ladder.focus;
  const first = Math.max(0, Math.min(call.sequence - 1 - STOPS_BEFORE_FOCUS, track.calls.length - STOPS_SHOWN));
  return (
    <>
      <Ladder {...ladder} calls={track.calls.slice(first, first + STOPS_SHOWN)} />
      <Button shape="link" label={`All ${countOf(track.calls.length, "stop")}`} onPress={onShowAll} />
    </>
  );
});
