import type { Page } from '@playwright/test';

/** Opens the browser preview on Home, by default on the day after the acceptance checks' end date. */
export async function openPreview(page: Page, currentDate = '2026-06-16') {
  await page.clock.setSystemTime(`${currentDate}T10:00:00`);
  await page.goto('/');
  await page.getByRole('heading', { name: 'Acerto Certo' }).waitFor();
}
