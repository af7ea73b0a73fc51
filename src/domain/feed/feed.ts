import { type Instant, MINUTE } from "../time";
import type { FailureReason } from "./fetchFailure";

const FAILURES_UNTIL_OUTDATED = 3;
const MOST_QUOTA_DOUBLINGS = 3;

/** An answer this old, held through a spell in the background, no longer passes for live. */
const OLDEST_LIVE_ANSWER = 5 * MINUTE;

export interface Answer<Value> {
  value: Value;
  fetchedAt: Instant;
}

/** What polling one source has come to so far. */
export interface PollLog<Value> {
  askedAt: Instant;
  answer: Answer<Value> | null;
  /** The unbroken run of failures since `answer`. */
  failures: { count: number; reason: FailureReason } | null;
}

export type Feed<Value> =
  | { status: "loading"; answer: null }
  | { status: "live"; answer: Answer<Value> }
  | { status: "outdated"; answer: Answer<Value>; reason: FailureReason }
  | { status: "offline"; answer: Answer<Value> | null }
  | { status: "unavailable"; answer: null; reason: FailureReason };

export function logFailure<Value>(
  log: PollLog<Value> | undefined,
  askedAt: Instant,
  reason: FailureReason,
): PollLog<Value> {
  return { askedAt, answer: log?.answer ?? null, failures: { count: (log?.failures?.count ?? 0) + 1, reason } };
}

export function isBackingOff(log: PollLog<unknown> | undefined): boolean {
  return log?.failures?.reason === "quota";
}

/** Counted from request to request, so that slow answers do not stretch the interval. */
export function timeUntilNextPoll(log: PollLog<unknown>, interval: number, now: Instant): number {
  const doublings = isBackingOff(log) ? Math.min(log.failures?.count ?? 0, MOST_QUOTA_DOUBLINGS) : 0;
  const wait = interval * 2 ** doublings;
  return Math.max(0, Math.min(wait, log.askedAt + wait - now));
}

export function feedOf<Value>(log: PollLog<Value> | undefined, isOnline: boolean, now: Instant): Feed<Value> {
  const { answer = null, failures = null } = log ?? {};
  if (!isOnline) return { status: "offline", answer };
  if (!answer)
    return failures ? { status: "unavailable", answer, reason: failures.reason } : { status: "loading", answer };

  const isOld = now - answer.fetchedAt > OLDEST_LIVE_ANSWER;
  if (failures && (isOld || failures.count >= FAILURES_UNTIL_OUTDATED)) {
    return { status: "outdated", answer, reason: failures.reason };
  }
  return isOld ? { status: "loading", answer: null } : { status: "live", answer };
}
