import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Entitlement } from "@/domain/pro/entitlement";

export type StoreRequest = "purchase" | "restore";

interface ProState {
  isPro: boolean;
  /** What the store is being asked on the rider's behalf. */
  pending: StoreRequest | null;
}

const initialState: ProState = { isPro: false, pending: null };

export const proSlice = createSlice({
  name: "pro",
  initialState,
  reducers: {
    entitlementChecked(pro, { payload }: PayloadAction<Entitlement | null>) {
      pro.isPro = payload?.isPro ?? false;
    },
    storeRequestChanged(pro, { payload }: PayloadAction<StoreRequest | null>) {
      pro.pending = payload;
    },
  },
});

export const { entitlementChecked, storeRequestChanged } = proSlice.actions;
