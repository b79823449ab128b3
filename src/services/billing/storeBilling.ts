import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

import type {
  Billing,
  BuyOutcome,
  ProductOutcome,
  PurchaseListener,
  RestoreOptions,
  RestoreOutcome,
} from './billing';

/** The non-consumable product, with the same id in App Store Connect and the Play Console. */
export const PRO_PRODUCT_ID = 'acerto_certo_pro';

type ErrorOutcome = { status: 'cancelled' | 'pending' | 'offline' | 'error' };

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

function toErrorOutcome(error: unknown): ErrorOutcome {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.NetworkError:
      return { status: 'offline' };
    default:
      return { status: 'error' };
  }
}

/** True for a paid or pending purchase of Pro that Apple has not revoked. */
function isProPurchase(purchase: Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return purchase.productId === PRO_PRODUCT_ID && !isRevoked;
}

/** Resolves with the first answer: the store gives it by promise, by event, or by both. */
async function requestProPurchase(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      const resolveIfPro = (purchase: Purchase | null | undefined): void => {
        if (purchase && isProPurchase(purchase)) resolve(purchase);
      };
      subscriptions.push(purchaseUpdatedListener(resolveIfPro), purchaseErrorListener(reject));
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
      }).then((result) => [result].flat().forEach(resolveIfPro), reject);
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** `Billing` on StoreKit 2 and Play Billing, through expo-iap. It calls no hosted service. */
export class StoreBilling implements Billing {
  private readonly listeners = new Set<PurchaseListener>();
  /** By transaction id. An event and a promise can report the same purchase at once. */
  private readonly runningDeliveries = new Map<string, Promise<void>>();

  constructor() {
    // Registered before the first connection, on which StoreKit sends unfinished transactions.
    purchaseUpdatedListener((purchase) => {
      if (isProPurchase(purchase)) void this.processPurchase(purchase);
    });
  }

  async getProduct(): Promise<ProductOutcome> {
    const outcome = await this.callStore(async () => {
      const product = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' }))?.[0];
      return product
        ? ({ status: 'available', displayPrice: product.displayPrice } as const)
        : ({ status: 'error' } as const);
    });
    if (outcome.status === 'available') return outcome;
    return { status: outcome.status === 'offline' ? 'offline' : 'error' };
  }

  buy(): Promise<BuyOutcome> {
    return this.callStore(async () => {
      try {
        return await this.processPurchase(await requestProPurchase());
      } catch (error) {
        if (getErrorCode(error) !== ErrorCode.AlreadyOwned) throw error;
        return (await this.queryPurchase()) ?? { status: 'error' };
      }
    });
  }

  restore({ isSilent }: RestoreOptions): Promise<RestoreOutcome> {
    return this.callStore<RestoreOutcome>(async () => {
      if (!isSilent) await restorePurchases();
      return (await this.queryPurchase()) ?? { status: 'notOwned' };
    });
  }

  subscribeToPurchases(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `operation` online and connected, and turns any error into an outcome. */
  private async callStore<Outcome>(
    operation: () => Promise<Outcome>,
  ): Promise<Outcome | ErrorOutcome> {
    try {
      // The stores have no single error code for a missing connection.
      const { isInternetReachable } = await getNetworkStateAsync();
      if (isInternetReachable === false) return { status: 'offline' };

      // Play drops an idle connection without an event. On a live one, this returns at once.
      if (!(await initConnection())) return { status: 'error' };
      return await operation();
    } catch (error) {
      return toErrorOutcome(error);
    }
  }

  private async queryPurchase(): Promise<BuyOutcome | undefined> {
    const purchases = (await getAvailablePurchases()).filter(isProPurchase);
    const purchase =
      purchases.find(({ purchaseState }) => purchaseState === 'purchased') ?? purchases[0];
    return purchase && this.processPurchase(purchase);
  }

  private async processPurchase(purchase: Purchase): Promise<BuyOutcome> {
    if (purchase.purchaseState !== 'purchased') {
      return { status: purchase.purchaseState === 'pending' ? 'pending' : 'error' };
    }
    const purchaseToken = purchase.purchaseToken ?? purchase.id;
    const delivery =
      this.runningDeliveries.get(purchase.id) ?? this.deliverPurchase(purchase, purchaseToken);
    this.runningDeliveries.set(purchase.id, delivery);
    await delivery;
    this.runningDeliveries.delete(purchase.id);
    return { status: 'success', purchase: { purchaseToken } };
  }

  private async deliverPurchase(purchase: Purchase, purchaseToken: string): Promise<void> {
    const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    try {
      await Promise.all([...this.listeners].map((listener) => listener({ purchaseToken })));
      if (!isAcknowledged) await finishTransaction({ purchase, isConsumable: false });
    } catch {
      // The user has paid either way. The transaction stays open, and the next query retries it.
    }
  }
}
