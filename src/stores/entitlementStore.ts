import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, RestoreOutcome } from '../services/billing/billing';
import { readEntitlement, writeEntitlement } from '../services/storage/entitlementStorage';

export type PurchaseStatus = RestoreOutcome['status'];

/** The purchase token goes from `Billing` to storage and never enters this state. */
export interface EntitlementState {
  /** False until the cached entitlement has been read. */
  isLoaded: boolean;
  isPro: boolean;
  isPurchasePending: boolean;
  /** Reads the cache once, then asks the store without prompting the user. */
  refreshEntitlement(): Promise<void>;
  buyPro(): Promise<PurchaseStatus>;
  restorePro(): Promise<PurchaseStatus>;
}

interface EntitlementDependencies {
  billing: Billing;
  getCurrentDate(): Date;
}

export function createEntitlementStore({
  billing,
  getCurrentDate,
}: EntitlementDependencies): StoreApi<EntitlementState> {
  return createStore<EntitlementState>((set, get) => {
    let grantCount = 0;

    /** Grants Pro for a `purchaseToken` and revokes it for `null`. */
    function setEntitlement(purchaseToken: string | null): Promise<void> {
      const isPro = purchaseToken !== null;
      if (isPro) grantCount += 1;
      set({ isLoaded: true, isPro, isPurchasePending: false });
      const lastVerifiedAt = getCurrentDate().toISOString();
      return writeEntitlement({ isPro, purchaseToken, lastVerifiedAt });
    }

    async function runRequest(request: () => Promise<RestoreOutcome>): Promise<PurchaseStatus> {
      const grantCountAtStart = grantCount;
      const outcome = await request();
      // Closing the payment sheet triggers a refresh, whose answer can predate the purchase.
      const isStale = grantCount !== grantCountAtStart;
      try {
        if (outcome.status === 'success') await setEntitlement(outcome.purchase.purchaseToken);
        if (outcome.status === 'pending' && !isStale) set({ isPurchasePending: true });
        if (outcome.status === 'notOwned' && !isStale) await setEntitlement(null);
      } catch {
        // Only the cache write failed. The state in memory is right, and the next refresh writes it.
      }
      return outcome.status;
    }

    async function loadCachedEntitlement(): Promise<void> {
      const entitlement = await readEntitlement();
      if (!get().isLoaded) set({ isLoaded: true, isPro: entitlement?.isPro ?? false });
    }

    billing.subscribeToPurchases(({ purchaseToken }) => setEntitlement(purchaseToken));

    return {
      isLoaded: false,
      isPro: false,
      isPurchasePending: false,
      async refreshEntitlement() {
        if (!get().isLoaded) await loadCachedEntitlement();
        await runRequest(() => billing.restore({ isSilent: true }));
      },
      buyPro: () => runRequest(() => billing.buy()),
      restorePro: () => runRequest(() => billing.restore({ isSilent: false })),
    };
  });
}
