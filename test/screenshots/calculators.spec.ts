import type { Page } from '@playwright/test';

import { CALCULATOR_TYPES, type TerminationReason } from '../../src/engine';
import { i18n } from '../../src/locales/i18n';
import {
  calculateSample,
  fillFields,
  getButton,
  getField,
  openCalculator,
  SAMPLE_FIELDS,
  submitForm,
} from '../e2e/calculators';
import { openPreview } from '../e2e/preview';
import { defineScene } from './defineScene';

async function openTerminationForm(page: Page) {
  await openPreview(page);
  await openCalculator(page, 'termination');
}

function openReasons(page: Page) {
  return getButton(page, i18n.t('forms:labels.reason')).click();
}

async function chooseReason(page: Page, reason: TerminationReason) {
  await openReasons(page);
  await page.getByRole('radio', { name: i18n.t(`forms:reasons.${reason}.label`) }).click();
}

async function expandEveryRow(page: Page) {
  const collapsedRows = page
    .getByRole('button', { expanded: false })
    .and(page.locator('[aria-expanded]'));
  while ((await collapsedRows.count()) > 0) {
    await collapsedRows.first().dispatchEvent('click');
  }
}

for (const type of CALCULATOR_TYPES) {
  defineScene(`form-${type}`, async (page) => {
    await openPreview(page);
    await openCalculator(page, type);
    await fillFields(page, SAMPLE_FIELDS[type]);
  });

  defineScene(`result-${type}`, async (page) => {
    await openPreview(page);
    await calculateSample(page, type);
  });
}

defineScene('form-blank', openTerminationForm);

defineScene('form-errors', async (page) => {
  await openTerminationForm(page);
  await fillFields(page, { hireDate: '31/02/2024', endDate: '1/1/23', monthlySalary: 'R$ 3 mil' });
});

defineScene('form-focused', async (page) => {
  await openTerminationForm(page);
  await getField(page, 'endDate').focus();
});

defineScene('form-reasons', async (page) => {
  await openTerminationForm(page);
  await openReasons(page);
});

defineScene('form-help', async (page) => {
  await openTerminationForm(page);
  const label = i18n.t('forms:labels.fgtsBalance');
  await getButton(page, i18n.t('forms:helpFor', { label })).click();
});

defineScene('form-clear', async (page) => {
  await openTerminationForm(page);
  await getButton(page, i18n.t('forms:clear.action')).click();
});

defineScene('form-every-field', async (page) => {
  await openTerminationForm(page);
  await chooseReason(page, 'resignation');
  await fillFields(page, SAMPLE_FIELDS.termination);
  await getButton(page, i18n.t('forms:groups.rare')).click();
  await fillFields(page, { averageExtras: '450', salaryAdvance: '1000000' });
});

defineScene('result-explained', async (page) => {
  await openPreview(page);
  await calculateSample(page, 'termination', { monthlySalary: '6200' });
  await expandEveryRow(page);
});

defineScene('result-largest-amounts', async (page) => {
  await openPreview(page, '2027-01-10');
  await calculateSample(page, 'termination', {
    hireDate: '15/03/1999',
    endDate: '12/02/2027',
    monthlySalary: '1000000',
    fgtsBalance: '',
  });
});

defineScene('result-not-eligible', async (page) => {
  await openPreview(page);
  await openCalculator(page, 'unemployment');
  await chooseReason(page, 'agreement');
  await fillFields(page, SAMPLE_FIELDS.unemployment);
  await submitForm(page);
});

defineScene('ways-to-leave', async (page) => {
  await openPreview(page);
  await calculateSample(page, 'termination');
  await getButton(page, i18n.t('planning:ways.entryTitle')).click();
});
