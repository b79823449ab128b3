import { expect, test } from '@playwright/test';

import { createSummaryRecords, FORMAT_ONE_RECORDS } from '../support/historyRecords';
import { calculateSample, getButton } from './calculators';
import { dragEntryLeft, openProHistory } from './history';

test('a swipe deletes an entry after confirmation', async ({ page }) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);

  await dragEntryLeft(page, 'Extras de maio');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Excluir', exact: true }).click();

  await expect(page.getByText('Cálculo excluído.')).toBeVisible();
  await expect(page.getByText('Extras de maio')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Opções de Saída da loja' })).toBeVisible();
});

test('an entry still opens after a swipe that is cancelled', async ({ page }) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  await dragEntryLeft(page, 'Extras de maio');
  await page.mouse.up();
  await page.getByRole('button', { name: 'Cancelar' }).click();

  await page.getByRole('button', { name: /^Extras de maio/ }).click();

  await expect(page.getByRole('heading', { name: 'Suas horas extras' })).toBeVisible();
});

test('the menu renames an entry, which a search then finds', async ({ page }) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);

  await page.getByRole('button', { name: 'Opções de Extras de maio' }).click();
  await page.getByRole('menuitem', { name: 'Renomear' }).click();
  await page.getByRole('textbox', { name: 'Nome do cálculo' }).fill('Plantão de sábado');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await page.getByPlaceholder('Buscar pelo nome').pressSequentially('SABADO');

  await expect(page.getByText('Plantão de sábado')).toBeVisible();
  await expect(page.getByText('Saída da loja')).toBeHidden();
});

test('a search in a scrolled list shows its first match', async ({ page }) => {
  await openProHistory(page, createSummaryRecords(100));
  await page.getByText('Cálculo 14', { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByText('Cálculo 1', { exact: true })).not.toBeInViewport();

  await page.getByPlaceholder('Buscar pelo nome').fill('7');

  await expect(page.getByText('Cálculo 7', { exact: true })).toBeInViewport();
});

test('a search in a scrolled list keeps the focus', async ({ page }) => {
  await openProHistory(page, createSummaryRecords(100));
  await page.getByText('Cálculo 14', { exact: true }).scrollIntoViewIfNeeded();
  const search = page.getByPlaceholder('Buscar pelo nome');

  await search.pressSequentially('calculo', { delay: 100 });

  await expect(search).toHaveValue('calculo');
});

test('a saved calculation shows although History was left with a search', async ({ page }) => {
  await openProHistory(page, createSummaryRecords(20));
  await page.getByPlaceholder('Buscar pelo nome').fill('17');
  await page.getByRole('tab', { name: 'Início' }).click();
  await calculateSample(page, 'net');
  await getButton(page, 'Salvar').click();
  await page.getByRole('textbox', { name: 'Nome do cálculo' }).fill('Oferta nova');
  await page.getByRole('textbox', { name: 'Nome do cálculo' }).press('Enter');

  await page.getByRole('button', { name: 'Ver', exact: true }).click();

  await expect(page.getByText('Oferta nova')).toBeInViewport();
});

test('the report of a stored entry prints on A4 with every item on one page', async ({ page }) => {
  await openProHistory(page, FORMAT_ONE_RECORDS);
  await page.getByText('Saída da loja').click();
  const reportOpening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Relatório PDF' }).click();
  const report = await reportOpening;
  await expect(report.getByText('Saída da loja')).toBeVisible();

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(await report.pdf({ preferCSSPageSize: true }));
  const pdf = await getDocument({ data }).promise;
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    pageTexts.push(
      normalizePrintedText(items.map((item) => ('str' in item ? item.str : '')).join('')),
    );
  }

  expect((await pdf.getPage(1)).view.map(Math.round)).toEqual([0, 0, 595, 842]);
  const itemTexts = await report.locator('article').allInnerTexts();
  expect(itemTexts.length).toBeGreaterThan(10);
  for (const itemText of itemTexts) {
    expect(pageTexts).toContainEqual(expect.stringContaining(normalizePrintedText(itemText)));
  }
});

/** Removes what differs between a PDF and its HTML: whitespace and ligatures. */
function normalizePrintedText(text: string) {
  return text.normalize('NFKC').replace(/\s/g, '');
}
