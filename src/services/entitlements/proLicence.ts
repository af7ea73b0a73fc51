import { agedEntitlement, type Entitlement, verifiedEntitlement } from "@/domain/pro/entitlement";
import { ENTITLEMENT_FORMAT } from "@/domain/storage/formats";
import { decodeRecord, encodeRecord } from "@/domain/storage/recordFormat";
import type { KeyValueStore } from "../storage/KeyValueStore";
import type { Entitlements, PurchaseResult } from "./Entitlements";

export type StoreOutcome = PurchaseResult | "restored" | "nothingToRestore" | "unreachable" | "noStore";

/** The store's word on Pro, and the cache that stands in while the store is out of reach. */
export interface ProLicence {
  /** From the cache alone, so that launch never waits for the store. */
  cached(): Promise<Entitlement | null>;
  /** Asks the store and caches its answer. */
  recheck(): Promise<Entitlement | null>;
  purchase(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
}

const NO_STORE: ProLicence = {
  cached: async () => null,
  recheck: async () => null,
  purchase: async () => "noStore",
  restore: async () => "noStore",
};

export function createProLicence(store: Entitlements | null, secrets: KeyValueStore): ProLicence {
  if (!store) return NO_STORE;

  let held: Entitlement | null = null;
  let verdicts = 0;

  // The store is the record and this is its cache, so a failed read or write costs only the grace period.
  async function hold(entitlement: Entitlement): Promise<void> {
    held = entitlement;
    await secrets.setItem(ENTITLEMENT_FORMAT.key, encodeRecord(ENTITLEMENT_FORMAT, entitlement)).catch(() => {});
  }

  async function cached(): Promise<Entitlement | null> {
    const text = held ? null : await secrets.getItem(ENTITLEMENT_FORMAT.key).catch(() => null);
    held ??= decodeRecord(ENTITLEMENT_FORMAT, text).value;
    if (held?.isPro) void hold(agedEntitlement(held, Date.now()));
    return held;
  }

  function recordVerdict(isPro: boolean): Promise<void> {
    verdicts += 1;
    return hold(verifiedEntitlement(isPro, Date.now()));
  }

  return {
    cached,
    async recheck() {
      const verdictsBefore = verdicts;
      const isPro = await store.isPro().catch(() => null);
      // A slow "no" must not undo a purchase made while it was on its way.
      if (isPro !== null && verdicts === verdictsBefore) await recordVerdict(isPro);
      return cached();
    },
    async purchase() {
      const outcome = await store.purchasePro().catch((): StoreOutcome => "unreachable");
      if (outcome === "purchased") await recordVerdict(true);
      return outcome;
    },
    async restore() {
      const isPro = await store.restore().catch(() => null);
      if (isPro === null) return "unreachable";
      await recordVerdict(isPro);
      return isPro ? "restored" : "nothingToRestore";
    },
  };
}
