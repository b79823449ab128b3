import { expect, test, type Page } from '@playwright/test';

import { SHORT_NOTICE_STATEMENT_LINES } from '../fixtures/documentLines';
import { getButton } from './calculators';
import { openDocumentCheck, photographLines, pickFile, printPdf } from './documentCheck';

const READ_TIMEOUT_MS = 90_000;

async function expectShortNotice(page: Page) {
  await expect(page.getByText('As linhas batem com os totais')).toBeVisible({
    timeout: READ_TIMEOUT_MS,
  });
  await page.getByRole('button', { name: 'Comparar', exact: true }).click();
  await expect(page.getByRole('heading', { name: /1 item para conferir/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Aviso prévio indenizado' })).toContainText(
    /Menor.*− R\$\s100,00.*35 dias/s,
  );
}

test('a PDF is read and its short notice is found', async ({ page }) => {
  await openDocumentCheck(page);
  await pickFile(page, 'choosePdf', await printPdf(page, SHORT_NOTICE_STATEMENT_LINES));
  await expectShortNotice(page);
});

test('a cropped and rotated photo is read and its short notice is found', async ({ page }) => {
  await openDocumentCheck(page);
  await pickFile(page, 'takePhoto', await photographLines(page, SHORT_NOTICE_STATEMENT_LINES));
  const handle = page.getByRole('slider', { name: 'Canto de baixo, à direita' });
  await handle.hover();
  const { x, y, width } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y - 100, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => (await handle.boundingBox())?.y).toBeLessThan(y - 50);
  await getButton(page, 'Girar').click();
  await getButton(page, 'Ler foto').click();
  await expectShortNotice(page);
});
