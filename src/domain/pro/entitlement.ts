import { DAY, type Instant, MINUTE } from "../time";

export const PRO_PRODUCT_ID = "sg.tiba.pro";

const GRACE_PERIOD = 7 * DAY;

/** Phones correct their own clocks by seconds. More than this is a clock that was set back. */
const CLOCK_DRIFT = 5 * MINUTE;

export interface Entitlement {
  isPro: boolean;
  productId: string;
  /** When the store last answered. */
  verifiedAt: string;
  /** The latest time that any check has seen. */
  checkedAt: string;
}

export function verifiedEntitlement(isPro: boolean, now: Instant): Entitlement {
  const time = new Date(now).toISOString();
  return { isPro, productId: PRO_PRODUCT_ID, verifiedAt: time, checkedAt: time };
}

export function graceEndsAt({ verifiedAt }: Entitlement): Instant {
  return Date.parse(verifiedAt) + GRACE_PERIOD;
}

/** What a cached entitlement is worth now, with no word from the store. Once lapsed, only the store renews it. */
export function agedEntitlement(cached: Entitlement, now: Instant): Entitlement {
  const latestSeen = Math.max(now, Date.parse(cached.checkedAt));
  const isClockSetBack = latestSeen - now > CLOCK_DRIFT;
  const isInGrace = latestSeen <= graceEndsAt(cached);
  return {
    ...cached,
    isPro: cached.isPro && isInGrace && !isClockSetBack,
    checkedAt: new Date(latestSeen).toISOString(),
  };
}
