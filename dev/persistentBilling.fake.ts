import AsyncStorage from '@react-native-async-storage/async-storage';

import { BILLING_SCRIPT_KEY, type BillingScript, FakeBilling } from './billing.fake';

/** A `FakeBilling` whose script survives a reload, as a store account does. */
export class PersistentFakeBilling extends FakeBilling {
  private readonly scriptLoading = AsyncStorage.getItem(BILLING_SCRIPT_KEY).then((text) => {
    if (text !== null) super.updateScript(JSON.parse(text));
  });

  override updateScript(changes: Partial<BillingScript>): void {
    super.updateScript(changes);
    void AsyncStorage.setItem(BILLING_SCRIPT_KEY, JSON.stringify(this.script));
  }

  protected override async getScript(): Promise<BillingScript> {
    await this.scriptLoading;
    return super.getScript();
  }
}
