import type { Page } from '@playwright/test';

import type { CalculatorType } from '../../src/engine';
import type { TextFieldName } from '../../src/forms/formValues';
import { i18n } from '../../src/locales/i18n';

export type FieldTexts = Partial<Record<TextFieldName, string>>;

/** A valid form for each calculator. The termination is acceptance check 1. */
export const SAMPLE_FIELDS: Record<CalculatorType, FieldTexts> = {
  termination: {
    hireDate: '15/03/2024',
    endDate: '15/06/2026',
    monthlySalary: '3000',
    fgtsBalance: '6000',
  },
  unemployment: {
    'last3Salaries.0': '2700',
    'last3Salaries.1': '2700',
    'last3Salaries.2': '2850',
    monthsWorkedLast36: '27',
  },
  net: { grossSalary: '6200', otherDeductions: '150' },
  vacation: { monthlySalary: '3000' },
  thirteenth: { monthlySalary: '7100', monthsWorked: '11' },
  overtime: { monthlySalary: '2200', hours50: '10', workingDays: '25', restDays: '5' },
};

/** Matches an accessible name that starts with `text`. */
function matchPrefix(text: string) {
  return new RegExp(`^${text.replace(/[()+?.]/g, '\\$&')}`);
}

export function getButton(page: Page, namePrefix: string) {
  return page.getByRole('button', { name: matchPrefix(namePrefix) });
}

export function getField(page: Page, name: TextFieldName) {
  return page.getByRole('textbox', { name: i18n.t(`forms:labels.${name}`), exact: true });
}

/** From Home. */
export function openCalculator(page: Page, type: CalculatorType) {
  return getButton(page, i18n.t(`calculators.${type}.title`)).click();
}

export async function fillFields(page: Page, texts: FieldTexts) {
  for (const [name, text] of Object.entries(texts)) {
    const field = getField(page, name as TextFieldName);
    await field.fill(text);
    await field.blur();
  }
}

export async function submitForm(page: Page) {
  await page.getByRole('button', { name: i18n.t('forms:calculate'), exact: true }).click();
  await getButton(page, i18n.t('result:edit')).waitFor();
}

/** From Home to the result of the sample form, with `overrides`. */
export async function calculateSample(
  page: Page,
  type: CalculatorType,
  overrides: FieldTexts = {},
) {
  await openCalculator(page, type);
  await fillFields(page, { ...SAMPLE_FIELDS[type], ...overrides });
  await submitForm(page);
}
