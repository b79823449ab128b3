import type { Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import { openPreview } from '../e2e/preview';
import { defineScene } from './defineScene';

async function openMore(page: Page) {
  await openPreview(page);
  await page.getByRole('tab', { name: i18n.t('tabs.More') }).click();
}

defineScene('home', (page) => openPreview(page));

defineScene('drawer', async (page) => {
  await openPreview(page);
  await page.getByRole('button', { name: i18n.t('openMenu') }).click();
});

defineScene('more', openMore);

for (const preference of ['language', 'theme'] as const) {
  defineScene(`more-${preference}`, async (page) => {
    await openMore(page);
    await page.getByRole('button', { name: i18n.t(`more:${preference}.title`) }).click();
  });
}

defineScene('sources', async (page) => {
  await openMore(page);
  await page.getByRole('button', { name: i18n.t('sources') }).click();
});
