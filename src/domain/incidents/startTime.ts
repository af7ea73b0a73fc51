import { DAY, type Instant, SINGAPORE_OFFSET, singaporeWallClock } from "../time";

/** "(11/9)15:47": day, month and time in Singapore, with no year. */
const TIME_PREFIX = /^\((\d\d?)\/(\d\d?)\) ?([01]?\d|2[0-3]):([0-5]\d)\s*/;

/** Parts one of LTA's messages from the time that it starts with, if it has one. */
export function splitStartTime(message: string, now: Instant): { startTime: Instant | null; text: string } {
  const prefix = TIME_PREFIX.exec(message);
  if (!prefix) return { startTime: null, text: message };

  const [, day, month = 0, hour, minute] = prefix.map(Number);
  const thisYear = singaporeWallClock(now).getUTCFullYear();
  const startTime = [thisYear + 1, thisYear, thisYear - 1]
    .map((year) => new Date(Date.UTC(year, month - 1, day, hour, minute)))
    .filter((clock) => clock.getUTCMonth() === month - 1)
    .map((clock) => clock.getTime() - SINGAPORE_OFFSET)
    // A day's grace, for a phone whose clock is slow.
    .find((instant) => instant <= now + DAY);
  return { startTime: startTime ?? null, text: message.slice(prefix[0].length) };
}
