interface ProPurchase {
  /** Proof of purchase. Never display or log it. */
  purchaseToken: string;
}

type BillingFailure = { status: 'offline' | 'error' };

export type ProductOutcome = { status: 'available'; displayPrice: string } | BillingFailure;

export type BuyOutcome =
  | { status: 'success'; purchase: ProPurchase }
  | { status: 'cancelled' | 'pending' }
  | BillingFailure;

/** `notOwned` is the answer of a successful online query, never of a failed one. */
export type RestoreOutcome = BuyOutcome | { status: 'notOwned' };

export interface RestoreOptions {
  /** Skips the account sync, which asks for the user's password on iOS. */
  isSilent: boolean;
}

/** Resolves once `purchase` is persisted. The transaction is finished only after that. */
export type PurchaseListener = (purchase: ProPurchase) => Promise<void>;

/** The app store's billing for the one Pro product. No call rejects: a failure is an outcome. */
export interface Billing {
  getProduct(): Promise<ProductOutcome>;
  buy(): Promise<BuyOutcome>;
  restore(options: RestoreOptions): Promise<RestoreOutcome>;
  /**
   * Reports every completed purchase, including a pending one that clears later. Returns the
   * function that unsubscribes.
   */
  subscribeToPurchases(listener: PurchaseListener): () => void;
}
