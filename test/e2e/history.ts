import type { Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import { grantPro } from './billing';
import { openPreview } from './preview';
import { seedStorage } from './storage';

export function openHistoryTab(page: Page) {
  return page.getByRole('tab', { name: i18n.t('tabs.History') }).click();
}

/** From a blank page to the History tab of a Pro user whose storage holds `records`. */
export async function openProHistory(page: Page, records: Record<string, string> = {}) {
  await grantPro(page);
  await seedStorage(page, records);
  await openPreview(page);
  await openHistoryTab(page);
}

/** Drags the card of `label` to the left and keeps the pointer down. */
export async function dragEntryLeft(page: Page, label: string) {
  await page.getByText(label).hover();
  const box = await page.getByText(label).boundingBox();
  if (box === null) throw new Error(`The entry "${label}" is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
}
