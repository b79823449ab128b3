import type { Page } from '@playwright/test';

/** Fills the preview's AsyncStorage before its first load. A reload keeps the app's own changes. */
export async function seedStorage(page: Page, records: Record<string, string>) {
  await page.addInitScript((entries) => {
    const markerKey = `seeded/${entries[0]?.[0]}`;
    if (sessionStorage.getItem(markerKey) !== null) return;
    sessionStorage.setItem(markerKey, '');
    for (const [key, text] of entries) localStorage.setItem(key, text);
  }, Object.entries(records));
}
