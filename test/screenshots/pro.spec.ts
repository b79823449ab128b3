import type { Page } from '@playwright/test';

import { type BillingScript, FAKE_DISPLAY_PRICE } from '../../dev/billing.fake';
import { i18n } from '../../src/locales/i18n';
import { grantPro, scriptBilling } from '../e2e/billing';
import { openPreview } from '../e2e/preview';
import { defineScene } from './defineScene';

const UNANSWERED_DELAY_MS = 600_000;

async function openProScreen(page: Page) {
  await openPreview(page);
  await page.getByRole('tab', { name: i18n.t('tabs.More') }).click();
  await page.getByRole('button', { name: i18n.t('pro:title') }).click();
}

async function openScriptedProScreen(page: Page, script: Partial<BillingScript>) {
  await scriptBilling(page, script);
  await openProScreen(page);
}

function pressBuy(page: Page) {
  return page.getByRole('button', { name: new RegExp(`^${i18n.t('pro:buy')}`) }).click();
}

defineScene('pro', async (page) => {
  await openScriptedProScreen(page, {});
  await page.getByText(FAKE_DISPLAY_PRICE).waitFor();
});

defineScene('pro-loading', async (page) => {
  await openScriptedProScreen(page, { delayMs: UNANSWERED_DELAY_MS });
  await pressBuy(page);
});

defineScene('pro-price-unavailable', (page) => openScriptedProScreen(page, { outcome: 'offline' }));

for (const outcome of ['success', 'cancelled', 'pending', 'error', 'offline'] as const) {
  defineScene(`pro-${outcome}`, async (page) => {
    await openScriptedProScreen(page, { outcome });
    await pressBuy(page);
  });
}

defineScene('pro-nothing-to-restore', async (page) => {
  await openScriptedProScreen(page, {});
  await page.getByRole('button', { name: i18n.t('pro:restore') }).click();
});

defineScene('pro-owned', async (page) => {
  await grantPro(page);
  await openProScreen(page);
});
