/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = DAY / MINUTE;

/** Singapore has no daylight saving, so fixed arithmetic is right wherever the phone is. */
export const SINGAPORE_OFFSET = 8 * HOUR;

/** A date whose UTC fields read as Singapore's wall clock. */
export function singaporeWallClock(instant: Instant): Date {
  return new Date(instant + SINGAPORE_OFFSET);
}

export function singaporeMinuteOfDay(instant: Instant): number {
  const clock = singaporeWallClock(instant);
  return clock.getUTCHours() * 60 + clock.getUTCMinutes();
}

/** HH:mm. Minutes past 24:00 wrap into the next morning. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

/** HH:mm in Singapore. */
export function formatClock(instant: Instant): string {
  return formatMinuteOfDay(singaporeMinuteOfDay(instant));
}
