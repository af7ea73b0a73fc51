import type { Entitlements } from "@/services/entitlements/Entitlements";
import type { Controls } from "../controls/controls";

/** Shows the store's confirmation, and gives whether the rider chose to buy. */
export type Confirm = () => Promise<boolean>;

export interface TestStore extends Entitlements {
  /** The confirmation dialog calls this as it mounts. */
  confirmWith(confirm: Confirm): void;
}

/** An app store that takes no money, and behaves as the control panel says. */
export function createTestStore(controls: Controls): TestStore {
  let confirm: Confirm = async () => false;

  async function isPro(): Promise<boolean> {
    const { store, network, ownsPro } = controls.get();
    if (store === "unreachable" || network === "offline") throw new Error("The test store is unreachable.");
    if (store === "revoke" && ownsPro) controls.set({ ownsPro: false });
    return controls.get().ownsPro;
  }

  return {
    isPro,
    restore: isPro,
    async purchasePro() {
      if (await isPro()) return "purchased";
      if (!(await confirm()) || controls.get().store === "cancel") return "cancelled";
      if (controls.get().store !== "grant") return "refused";
      controls.set({ ownsPro: true });
      return "purchased";
    },
    confirmWith(dialog) {
      confirm = dialog;
    },
  };
}
