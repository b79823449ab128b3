import type {
  Billing,
  BuyOutcome,
  ProductOutcome,
  PurchaseListener,
  RestoreOutcome,
} from '../src/services/billing/billing';

export const SCRIPTED_OUTCOMES = ['success', 'cancelled', 'pending', 'error', 'offline'] as const;
type ScriptedOutcome = (typeof SCRIPTED_OUTCOMES)[number];

export interface BillingScript {
  /** The answer to `buy`. `error` and `offline` are the answer to every other call too. */
  outcome: ScriptedOutcome;
  /** What the store account holds. */
  ownership: 'notOwned' | 'pending' | 'owned';
  delayMs: number;
}

/** Where the development entry stores the script. Browser tests seed it. */
export const BILLING_SCRIPT_KEY = 'dev/billingScript';

export const FAKE_DISPLAY_PRICE = 'R$ 19,90';
export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const PURCHASE = { purchaseToken: FAKE_PURCHASE_TOKEN };

/** A store that answers from a script. */
export class FakeBilling implements Billing {
  script: BillingScript;
  private readonly listeners = new Set<PurchaseListener>();

  constructor(script: Partial<BillingScript> = {}) {
    this.script = { outcome: 'success', ownership: 'notOwned', delayMs: 0, ...script };
  }

  updateScript(changes: Partial<BillingScript>): void {
    this.script = { ...this.script, ...changes };
  }

  /** Completes a purchase outside the app, as when a pending Pix payment clears. */
  async completePurchase(): Promise<void> {
    this.updateScript({ ownership: 'owned' });
    await Promise.allSettled([...this.listeners].map((listener) => listener(PURCHASE)));
  }

  getProduct(): Promise<ProductOutcome> {
    return this.respond(() => ({ status: 'available', displayPrice: FAKE_DISPLAY_PRICE }));
  }

  buy(): Promise<BuyOutcome> {
    return this.respond<BuyOutcome>(({ outcome }) => {
      if (outcome === 'pending') this.updateScript({ ownership: 'pending' });
      if (outcome !== 'success') return { status: outcome };
      this.updateScript({ ownership: 'owned' });
      return { status: 'success', purchase: PURCHASE };
    });
  }

  restore(): Promise<RestoreOutcome> {
    return this.respond<RestoreOutcome>(({ ownership }) =>
      ownership === 'owned' ? { status: 'success', purchase: PURCHASE } : { status: ownership },
    );
  }

  subscribeToPurchases(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected async getScript(): Promise<BillingScript> {
    return this.script;
  }

  private async respond<Outcome>(
    getOutcome: (script: BillingScript) => Outcome,
  ): Promise<Outcome | { status: 'offline' | 'error' }> {
    const script = await this.getScript();
    if (script.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, script.delayMs));
    if (script.outcome === 'offline' || script.outcome === 'error') {
      return { status: script.outcome };
    }
    return getOutcome(script);
  }
}
