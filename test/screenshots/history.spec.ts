import type { Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import { getSummaryKey } from '../../src/services/storage/historyKeys';
import { serializeRecord } from '../../src/services/storage/storedRecord';
import { grantPro } from '../e2e/billing';
import { calculateSample } from '../e2e/calculators';
import { dragEntryLeft, openHistoryTab, openProHistory } from '../e2e/history';
import { openPreview } from '../e2e/preview';
import { seedStorage } from '../e2e/storage';
import { createSummaryRecords, FORMAT_ONE_RECORDS } from '../support/historyRecords';
import { defineScene } from './defineScene';

const ENTRY_LABEL = 'Saída da loja';

const LONG_ENTRY = {
  id: 'long',
  label: 'Rescisão do Supermercado e Distribuidora Nossa Senhora Ltda',
  type: 'termination',
  net: '18034694.72',
  createdAt: '2026-06-16T14:00:00.000Z',
  updatedAt: '2026-06-16T14:00:00.000Z',
};

const LONG_ENTRY_RECORDS = { [getSummaryKey(LONG_ENTRY.id)]: serializeRecord(LONG_ENTRY) };

function getRenameItem(page: Page) {
  return page.getByRole('menuitem', { name: i18n.t('history:rename.action') });
}

async function openMenu(page: Page, label: string) {
  await page.getByRole('button', { name: i18n.t('history:options', { label }) }).click();
  await getRenameItem(page).waitFor();
}

async function openSaveDialog(page: Page) {
  await grantPro(page);
  await openPreview(page);
  await calculateSample(page, 'termination');
  await page.getByRole('button', { name: i18n.t('history:save.action') }).click();
}

function confirmSave(page: Page) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: i18n.t('history:save.action') })
    .click();
}

defineScene('history', (page) => openProHistory(page, FORMAT_ONE_RECORDS));

defineScene('history-locked', async (page) => {
  await openPreview(page);
  await openHistoryTab(page);
});

defineScene('history-empty', (page) => openProHistory(page));

defineScene('history-no-match', async (page) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  await page.getByPlaceholder(i18n.t('history:search')).fill('padaria');
});

defineScene('history-long-and-corrupt', (page) =>
  openProHistory(page, {
    [getSummaryKey('corrupt')]: '{',
    ...LONG_ENTRY_RECORDS,
  }),
);

defineScene('history-only-corrupt', (page) =>
  openProHistory(page, { [getSummaryKey('corrupt')]: '{' }),
);

defineScene('history-delete-corrupt', async (page) => {
  await openProHistory(page, { [getSummaryKey('first')]: '{', [getSummaryKey('second')]: '{' });
  await page
    .getByRole('button', { name: i18n.t('history:deleteUnreadable.action', { count: 2 }) })
    .click();
});

defineScene(
  'history-menu',
  async (page) => {
    await openProHistory(page, LONG_ENTRY_RECORDS);
    await openMenu(page, LONG_ENTRY.label);
  },
  async (page) => {
    await page.mouse.click(1, 1);
    await getRenameItem(page).waitFor({ state: 'hidden' });
    await openMenu(page, LONG_ENTRY.label);
  },
);

defineScene('history-swipe', async (page) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  await dragEntryLeft(page, ENTRY_LABEL);
});

defineScene('history-loading', async (page) => {
  // AsyncStorage resolves its promise with the value, so a pending value keeps the read pending.
  await page.addInitScript((pendingKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key === pendingKey ? (new Promise(() => {}) as never) : getItem.call(this, key);
    };
  }, getSummaryKey(LONG_ENTRY.id));
  await openProHistory(page, LONG_ENTRY_RECORDS);
  await page.getByRole('progressbar', { name: i18n.t('history:loading') }).waitFor();
});

defineScene('history-failed', async (page) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('Storage is unavailable');
    };
  });
  await openProHistory(page);
});

defineScene('crash', async (page) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  // The search normalizes its query while it renders.
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- the scene needs an error during a render
    String.prototype.normalize = () => {
      throw new Error('String.prototype.normalize is unavailable');
    };
  });
  await page.getByPlaceholder(i18n.t('history:search')).fill('loja');
  await page.getByText(i18n.t('crash.title')).waitFor();
});

for (const action of ['rename', 'delete'] as const) {
  defineScene(`history-${action}`, async (page) => {
    await openProHistory(page, FORMAT_ONE_RECORDS);
    await openMenu(page, ENTRY_LABEL);
    await page.getByRole('menuitem', { name: i18n.t(`history:${action}.action`) }).click();
  });
}

defineScene('history-entry', async (page) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  await page.getByText(ENTRY_LABEL).click();
  await page.getByText(i18n.t('history:stored.reuse')).waitFor();
});

defineScene('save', openSaveDialog);

defineScene('save-done', async (page) => {
  await openSaveDialog(page);
  await confirmSave(page);
});

defineScene('save-history-full', async (page) => {
  await seedStorage(page, createSummaryRecords(1000));
  await openSaveDialog(page);
  await confirmSave(page);
});
