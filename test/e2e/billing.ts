import type { Page } from '@playwright/test';

import { BILLING_SCRIPT_KEY, type BillingScript } from '../../dev/billing.fake';
import { serializeRecord } from '../../src/services/storage/storedRecord';
import { seedStorage } from './storage';

/** Scripts the preview's fake store. Call it before `openPreview`. */
export function scriptBilling(page: Page, script: Partial<BillingScript>) {
  return seedStorage(page, { [BILLING_SCRIPT_KEY]: JSON.stringify({ delayMs: 0, ...script }) });
}

/** Makes the preview open as Pro. Call it before `openPreview`. */
export async function grantPro(page: Page) {
  const entitlement = { isPro: true, purchaseToken: '', lastVerifiedAt: new Date().toISOString() };
  await scriptBilling(page, { ownership: 'owned' });
  await seedStorage(page, { entitlement: serializeRecord(entitlement) });
}
