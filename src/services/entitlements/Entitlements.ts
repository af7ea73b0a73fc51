export type PurchaseResult = "purchased" | "cancelled" | "refused";

/** An app store's billing. Every method rejects when the store cannot be reached. */
export interface Entitlements {
  /** Shows the store's own confirmation. */
  purchasePro(): Promise<PurchaseResult>;
  /** Whether the rider's store account has bought Pro. May ask them to sign in. */
  restore(): Promise<boolean>;
  /** The same, without ever prompting. */
  isPro(): Promise<boolean>;
}
