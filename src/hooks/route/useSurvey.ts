import { useEffect, useRef, useState } from "react";
import type { Arrival } from "@/domain/arrivals/arrival";
import type { Feed } from "@/domain/feed/feed";
import { type Focus, watchedStopCode } from "@/domain/route/focus";
import { EMPTY_LEDGER, nextRequest, type Request, withRequest, withScoutBack } from "@/domain/route/requests";
import type { Hop } from "@/domain/route/scouting";
import { startSurvey, type Survey, withAnswer } from "@/domain/route/survey";
import { useArrivals, useManualArrivals } from "../useArrivals";
import { useIsOnline, useIsScreenVisible } from "../useDevice";

/**
 * The focus stop's feed, and the buses on the hops in view. Answers go into the cache that every screen
 * shares, but all the asking is timed here, so that one limit covers it.
 */
export function useSurvey(
  focus: Focus,
  hopsInView: readonly Hop[],
  isWanted: boolean,
): { feed: Feed<Arrival[]>; survey: Survey } {
  const arrivalsAt = useManualArrivals();
  const isOnline = useIsOnline();
  const isPolling = useIsScreenVisible() && isOnline && isWanted;
  const stopCode = watchedStopCode(focus);
  const feed = useArrivals(stopCode, false);

  const [held, setHeld] = useState(() => startSurvey(focus.track));
  const survey = withAnswer(held.track === focus.track ? held : startSurvey(focus.track), stopCode, feed.answer);
  if (survey !== held) setHeld(survey);

  const [ledger, setLedger] = useState(EMPTY_LEDGER);
  const lastStep = useRef({ stopCode, at: 0 });

  useEffect(() => {
    if (lastStep.current.stopCode !== stopCode) lastStep.current = { stopCode, at: Date.now() };
    if (!isPolling) return undefined;

    const send = async (request: Request): Promise<void> => {
      setLedger(withRequest(ledger, request));
      const log = await arrivalsAt(request.stopCode).ask();
      if (!request.isScout) return;
      setHeld((latest) => withAnswer(latest, request.stopCode, log.answer));
      setLedger((latest) => withScoutBack(latest, log, Date.now()));
    };

    const focusLog = arrivalsAt(stopCode).held();
    const now = Date.now();
    const next = nextRequest(ledger, { survey, focus, focusLog, steppedAt: lastStep.current.at, hopsInView }, now);
    const timer = setTimeout(() => void send({ ...next, at: Math.max(next.at, Date.now()) }), next.at - now);
    return () => clearTimeout(timer);
  }, [arrivalsAt, feed, focus, hopsInView, isPolling, ledger, stopCode, survey]);

  return { feed, survey };
}
