import { expect, test, type Page } from '@playwright/test';

import { CALCULATOR_TYPES } from '../../src/engine';
import { SHORT_NOTICE_STATEMENT_LINES } from '../fixtures/documentLines';
import { grantPro } from './billing';
import { calculateSample, getButton, type FieldTexts } from './calculators';
import { photographLines, pickFile } from './documentCheck';
import { openPreview } from './preview';

const SALARY = '4.817,63';
const SALARY_FIELDS: Record<string, FieldTexts> = {
  unemployment: { 'last3Salaries.0': SALARY },
  net: { grossSalary: SALARY },
};

/** The salary, a date, and the document's name, tax ID and net, in each spelling that the app has. */
const ENTERED_VALUE_PATTERN =
  /4\.?817[.,]63|2024-03-15|15\/03\/2024|QUINTELA|123\.?456\.?789|7\.?837[.,]65/i;
const IDENTITY_PATTERN = /JOANA|QUINTELA|AURORA|123\.?456\.?789|12\.?345\.?678/i;

async function runEveryCalculator(page: Page) {
  for (const type of CALCULATOR_TYPES) {
    await calculateSample(page, type, SALARY_FIELDS[type] ?? { monthlySalary: SALARY });
    await getButton(page, 'Voltar').click();
    await getButton(page, 'Voltar').click();
  }
}

async function checkSaveAndExportDocument(page: Page) {
  await calculateSample(page, 'termination', { monthlySalary: SALARY });
  await getButton(page, 'Conferir documento').click();
  await pickFile(page, 'takePhoto', await photographLines(page, SHORT_NOTICE_STATEMENT_LINES));
  await getButton(page, 'Ler foto').click();
  await getButton(page, 'Comparar').click();
  await getButton(page, 'Salvar').click();
  await getButton(page, 'Salvo').waitFor();
  const reportOpening = page.waitForEvent('popup');
  await getButton(page, 'Relatório PDF').click();
  await (await reportOpening).waitForLoadState();
}

test('check 12: nothing entered is sent, logged or stored with an identity', async ({
  page,
  context,
  baseURL,
}) => {
  test.slow();
  const urls: string[] = [];
  const outputs: string[] = [];
  context.on('request', (request) => {
    // blob: and data: URLs are memory on the device, not requests to a host.
    if (/^(blob|data):/.test(request.url())) return;
    urls.push(request.url());
    outputs.push(decodeURIComponent(request.url()), request.postData() ?? '');
    outputs.push(...Object.values(request.headers()));
  });
  context.on('console', (message) => outputs.push(message.text()));
  context.on('weberror', (webError) => outputs.push(String(webError.error())));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await grantPro(page);
  await openPreview(page);

  await runEveryCalculator(page);
  await checkSaveAndExportDocument(page);

  expect(new Set(urls.map((url) => new URL(url).origin))).toEqual(new Set([baseURL]));
  expect(outputs.filter((output) => ENTERED_VALUE_PATTERN.test(output))).toEqual([]);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).toMatch(ENTERED_VALUE_PATTERN);
  expect(storedText).not.toMatch(IDENTITY_PATTERN);
});
