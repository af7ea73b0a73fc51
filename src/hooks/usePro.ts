import { useEffect } from "react";
import { HOUR } from "@/domain/time";
import type { StoreOutcome } from "@/services/entitlements/proLicence";
import type { StoreRequest } from "@/store/proSlice";
import { askStore, recheckPro } from "@/store/thunks";
import { showToast, type ToastContent } from "./toast";
import { useIsForeground, useIsOnline } from "./useDevice";
import { useServices } from "./useServices";
import { useAppDispatch, useAppSelector } from "./useStore";

export const NO_STORE_MESSAGE = "Purchases are unavailable in this version of Tiba.";

const REPORTS: Record<StoreOutcome, ToastContent> = {
  purchased: { kind: "done", message: "Welcome to Tiba Pro" },
  restored: { kind: "done", message: "Tiba Pro restored" },
  cancelled: { kind: "info", message: "Purchase cancelled" },
  nothingToRestore: { kind: "info", message: "No purchase to restore on this store account." },
  refused: { kind: "error", message: "The store refused the purchase. Check your payment method." },
  unreachable: { kind: "error", message: "The store can’t be reached. Check your connection and try again." },
  noStore: { kind: "info", message: NO_STORE_MESSAGE },
};

export function useIsPro(): boolean {
  return useAppSelector((state) => state.pro.isPro);
}

export interface ProStore {
  isAvailable: boolean;
  pending: StoreRequest | null;
  /** Asks the store, and tells the rider what came of it. */
  request: (request: StoreRequest) => void;
}

export function useProStore(): ProStore {
  const dispatch = useAppDispatch();
  return {
    isAvailable: useServices().entitlements !== null,
    pending: useAppSelector((state) => state.pro.pending),
    request: (request) => void dispatch(askStore(request)).then((outcome) => outcome && showToast(REPORTS[outcome])),
  };
}

/** Re-checks Pro at launch, on each return to the app or the network, and hourly. Called once, at the root. */
export function useProRecheck(): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isForeground) return undefined;
    const recheck = (): void => void dispatch(recheckPro());
    recheck();
    const timer = setInterval(recheck, HOUR);
    return () => clearInterval(timer);
  }, [dispatch, isForeground, isOnline]);
}
