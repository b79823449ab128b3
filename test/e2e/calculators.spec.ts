import { expect, test, type Page } from '@playwright/test';

import { i18n } from '../../src/locales/i18n';
import {
  calculateSample,
  fillFields,
  getButton,
  getField,
  openCalculator,
  SAMPLE_FIELDS,
  submitForm,
} from './calculators';
import { openPreview } from './preview';

async function expectNetTotal(page: Page, amount: string) {
  await expect(page.getByRole('heading', { name: amount })).toBeVisible();
}

test.beforeEach(({ page }) => openPreview(page));

test('termination, typed key by key', async ({ page }) => {
  await openCalculator(page, 'termination');
  await getField(page, 'hireDate').pressSequentially('15032024');
  await getField(page, 'endDate').pressSequentially('15062026');
  await getField(page, 'monthlySalary').pressSequentially('300000');
  await getField(page, 'fgtsBalance').pressSequentially('600000');
  await submitForm(page);
  await getButton(page, 'Aviso prévio indenizado').click();

  await expectNetTotal(page, 'R$ 10.337,64');
  await expect(page.getByText('R$ 3.000,00 ÷ 30 × 36 dias = R$ 3.600,00')).toBeVisible();
});

test('a digit is corrected in the middle of an amount', async ({ page }) => {
  await openCalculator(page, 'termination');
  const salary = getField(page, 'monthlySalary');
  await salary.pressSequentially('320000');
  for (let step = 0; step < '00,00'.length; step++) await salary.press('ArrowLeft');

  await salary.press('Backspace');
  await salary.press('5');

  await expect(salary).toHaveValue(/^R\$\s3\.500,00$/);
});

test('a cleared form returns to its top', async ({ page }) => {
  await openCalculator(page, 'termination');
  await getButton(page, 'Adicionais').click();
  await getField(page, 'paymentDate').fill('20/06/2026');

  await getButton(page, 'Novo cálculo').click();
  await page.getByRole('button', { name: i18n.t('forms:clear.confirm'), exact: true }).click();

  await expect(getField(page, 'hireDate')).toBeInViewport();
});

test('unemployment insurance on a second request', async ({ page }) => {
  await openCalculator(page, 'unemployment');
  await fillFields(page, { ...SAMPLE_FIELDS.unemployment, monthsWorkedLast36: '10' });
  await page.getByRole('radio', { name: '2º pedido' }).click();
  await submitForm(page);

  await expectNetTotal(page, 'R$ 6.124,98');
});

test('net salary with a dependent', async ({ page }) => {
  await openCalculator(page, 'net');
  await fillFields(page, SAMPLE_FIELDS.net);
  await getButton(page, 'Aumentar: Dependentes').click();
  await submitForm(page);

  await expectNetTotal(page, 'R$ 4.973,59');
});

test('vacation with ten days sold', async ({ page }) => {
  await openCalculator(page, 'vacation');
  await fillFields(page, SAMPLE_FIELDS.vacation);
  await page.getByRole('checkbox', { name: 'Vender 10 dias' }).click();
  await submitForm(page);

  await expectNetTotal(page, 'R$ 3.784,31');
});

test('13th salary', async ({ page }) => {
  await calculateSample(page, 'thirteenth');

  await expectNetTotal(page, 'R$ 5.222,65');
});

test('overtime', async ({ page }) => {
  await calculateSample(page, 'overtime');

  await expectNetTotal(page, 'R$ 180,00');
});

test('a covered form keeps its scroll offset', async ({ page }) => {
  await openCalculator(page, 'overtime');
  await fillFields(page, { ...SAMPLE_FIELDS.overtime, monthlyHours: '220' });
  await submitForm(page);
  await getButton(page, 'Voltar').click();

  await expect(getField(page, 'monthlyHours')).toBeInViewport();
});

test('the drawer opens a calculator', async ({ page }) => {
  await getButton(page, 'Abrir menu').click();
  await page.getByRole('menuitem', { name: 'Horas extras' }).click();

  await expect(getField(page, 'hours50')).toBeVisible();
});
