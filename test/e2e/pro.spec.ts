import { expect, test } from '@playwright/test';

import { openPreview } from './preview';

test('Pro, bought from the drawer, removes the ad and survives a reload', async ({ page }) => {
  await openPreview(page);
  await expect(page.getByText('Anúncio')).toBeVisible();

  await page.getByRole('button', { name: 'Abrir menu' }).click();
  await page.getByRole('button', { name: 'Conheça o Pro' }).click();
  await page.getByRole('button', { name: 'Comprar por R$ 19,90' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
  await expect(page.getByText('Anúncio')).toBeHidden();

  await openPreview(page);
  await expect(page.getByText('Anúncio')).toBeHidden();
});
