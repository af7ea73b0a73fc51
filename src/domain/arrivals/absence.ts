import type { StopCall } from "../network";
import { DAY, formatClock, type Instant, MINUTE, SINGAPORE_OFFSET, singaporeWallClock } from "../time";
import { dayTypeAt } from "./hours";

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/** Yesterday's last buses run past midnight, and the next first bus may be a week away. */
const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Why no bus is shown. */
export interface Absence {
  title: "Ends here" | "No estimate" | "Not in operation";
  detail: string | null;
}

export const ENDS_HERE: Absence = { title: "Ends here", detail: null };
const NO_ESTIMATE: Absence = { title: "No estimate", detail: null };

/** Reads the timetable for calls that have no bus reported. With no timetable, nothing is claimed. */
export function absenceAt(calls: readonly Pick<StopCall, "hours">[], now: Instant): Absence {
  const today = now - ((now + SINGAPORE_OFFSET) % DAY);
  const spells = DAYS_FROM_TODAY.flatMap((days) => {
    const midnight = today + days * DAY;
    return calls
      .flatMap((call) => call.hours[dayTypeAt(midnight)] ?? [])
      .map(({ first, last }) => ({ from: midnight + first * MINUTE, until: midnight + (last + 1) * MINUTE }));
  }).filter((spell) => spell.until > now);

  const firstBus = Math.min(...spells.map((spell) => spell.from));
  if (spells.length === 0 || firstBus <= now) return NO_ESTIMATE;
  const weekday = firstBus - now >= DAY ? `${WEEKDAYS[singaporeWallClock(firstBus).getUTCDay()]} ` : "";
  return { title: "Not in operation", detail: `First bus ${weekday}${formatClock(firstBus)}` };
}
