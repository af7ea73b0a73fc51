import { REFRESH_INTERVAL } from "../arrivals/timing";
import { type PollLog, timeUntilNextPoll } from "../feed/feed";
import { type Instant, SECOND } from "../time";
import { type Focus, watchedStopCode } from "./focus";
import { type Hop, nextScout } from "./scouting";
import type { Survey } from "./survey";

/** In any 15 s. One is the focus stop's, and the rest may scout for buses elsewhere on the route. */
export const MOST_REQUESTS = 6;

/** A request leaves a moment after it is logged, so it is counted for a moment longer. */
const WINDOW = REFRESH_INTERVAL + 60;
const EVEN_GAP = REFRESH_INTERVAL / MOST_REQUESTS;
/** After this many, scouts go evenly spaced, so that a turn is never far off when the rider steps. */
const QUICK_REQUESTS = 3;

/** How long the focus must rest before it is asked about, by the requests spent. The last are the dearest. */
const SETTLING_TIMES = [250, 250, 250, 600, 1200];
const LONGEST_SETTLING_TIME = 2 * SECOND;
const SCOUTS_WAIT_AFTER_STEP = 4 * SECOND;

export interface Request {
  stopCode: string;
  at: Instant;
  isScout: boolean;
}

/** What the route screen has asked lately, whichever service it showed at the time. */
export interface Ledger {
  requests: Request[];
  /** Scouts cover the stretch in view afresh in each round. */
  round: { startedAt: Instant; scouts: number };
  /** Scouts wait for each other's answers, and rest after a failure. */
  scoutsRestUntil: Instant;
}

export const EMPTY_LEDGER: Ledger = { requests: [], round: { startedAt: 0, scouts: 0 }, scoutsRestUntil: 0 };

export interface Outlook {
  survey: Survey;
  focus: Focus;
  /** The polling of the focus stop so far, by any screen. */
  focusLog: PollLog<unknown> | undefined;
  /** When the rider last moved the focus. */
  steppedAt: Instant;
  hopsInView: readonly Hop[];
}

/** Which stop to ask next, and when. */
export function nextRequest(ledger: Ledger, outlook: Outlook, now: Instant): Request {
  const { focus, focusLog, steppedAt } = outlook;
  const stopCode = watchedStopCode(focus);
  const requests = ledger.requests.filter(({ at }) => at <= now);
  const sentAt = Math.max(...requests.filter((request) => request.stopCode === stopCode).map(({ at }) => at));
  const bySheet = focusLog && focusLog.askedAt > sentAt + SECOND ? [focusLog.askedAt] : [];
  const spent = [...requests.map(({ at }) => at), ...bySheet]
    .filter((at) => at > now - WINDOW && at <= now)
    .sort((left, right) => right - left);

  const at = Math.max(
    now + (focusLog ? timeUntilNextPoll(focusLog, REFRESH_INTERVAL, now) : 0),
    sentAt + REFRESH_INTERVAL,
    steppedAt + (SETTLING_TIMES[spent.length] ?? LONGEST_SETTLING_TIME),
    whenFewerThan(MOST_REQUESTS, spent),
  );
  const scout = focusLog?.failures === null ? scoutRequest(ledger, outlook, Math.max(now, scoutsTurn(spent))) : null;
  return scout && scout.at < at ? scout : { stopCode, at, isScout: false };
}

export function withRequest(ledger: Ledger, request: Request): Ledger {
  const requests = [...ledger.requests.filter(({ at }) => at > request.at - WINDOW), request];
  if (!request.isScout) return { ...ledger, requests };
  const { startedAt, scouts } = roundAt(ledger, request.at);
  return { requests, round: { startedAt, scouts: scouts + 1 }, scoutsRestUntil: request.at + REFRESH_INTERVAL };
}

export function withScoutBack(ledger: Ledger, log: PollLog<unknown>, now: Instant): Ledger {
  return { ...ledger, scoutsRestUntil: log.failures ? now + timeUntilNextPoll(log, REFRESH_INTERVAL, now) : 0 };
}

function scoutRequest(
  ledger: Ledger,
  { survey, focus, steppedAt, hopsInView }: Outlook,
  turn: Instant,
): Request | null {
  const scoutAt = (at: Instant): Request | null => {
    const { startedAt, scouts } = roundAt(ledger, at);
    const reports = survey.reports.filter(
      (report) => report.stopCode === watchedStopCode(focus) || report.fetchedAt >= startedAt,
    );
    const requestsLeft = MOST_REQUESTS - 1 - scouts;
    const stopCode = nextScout(survey, { hops: hopsInView, focus: focus.call, reports, requestsLeft });
    return stopCode === null ? null : { stopCode, at, isScout: true };
  };
  const soonest = Math.max(turn, ledger.scoutsRestUntil, steppedAt + SCOUTS_WAIT_AFTER_STEP);
  return scoutAt(soonest) ?? scoutAt(Math.max(soonest, ledger.round.startedAt + REFRESH_INTERVAL));
}

function roundAt({ round }: Ledger, at: Instant): Ledger["round"] {
  return at < round.startedAt + REFRESH_INTERVAL ? round : { startedAt: at, scouts: 0 };
}

/** A scout takes the last request only when another is about to come free. `spent` is newest first. */
function scoutsTurn(spent: readonly Instant[]): Instant {
  const evenTurn = Math.min(Math.max(...spent) + EVEN_GAP, whenFewerThan(QUICK_REQUESTS, spent));
  return Math.max(evenTurn, whenFewerThan(MOST_REQUESTS - 1, spent) - EVEN_GAP, whenFewerThan(MOST_REQUESTS, spent));
}

function whenFewerThan(count: number, spent: readonly Instant[]): Instant {
  return (spent[count - 1] ?? -Infinity) + WINDOW;
}
