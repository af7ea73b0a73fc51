import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { type Entitlement, graceEndsAt } from "@/domain/pro/entitlement";
import type { Instant } from "@/domain/time";

export type StoreRequest = "purchase" | "restore";

interface ProState {
  isPro: boolean;
  /** When Pro lapses unless the store is heard from again. */
  until: Instant | null;
  /** What the store is being asked on the rider's behalf. */
  pending: StoreRequest | null;
}

const initialState: ProState = { isPro: false, until: null, pending: null };

export const proSlice = createSlice({
  name: "pro",
  initialState,
  reducers: {
    entitlementChecked(pro, { payload }: PayloadAction<Entitlement | null>) {
      pro.isPro = payload?.isPro ?? false;
      pro.until = payload?.isPro ? graceEndsAt(payload) : null;
    },
    storeRequestChanged(pro, { payload }: PayloadAction<StoreRequest | null>) {
      pro.pending = payload;
    },
  },
});

export const { entitlementChecked, storeRequestChanged } = proSlice.actions;
