import type { Page } from '@playwright/test';

import { CAMERA_REFUSAL_KEY } from '../../dev/cameraRefusal.fake';
import { i18n } from '../../src/locales/i18n';
import { grantPro } from '../e2e/billing';
import { getButton } from '../e2e/calculators';
import { openDocumentCheck, photographLines, pickFile, printPdf } from '../e2e/documentCheck';
import { openPreview } from '../e2e/preview';
import { seedStorage } from '../e2e/storage';
import { SHORT_NOTICE_FORM_LINES, SHORT_NOTICE_STATEMENT_LINES } from '../fixtures/documentLines';
import { defineScene } from './defineScene';

const t = i18n.getFixedT(null, 'documentCheck');

function editForm(replacements: Record<string, string>) {
  return Object.entries(replacements)
    .reduce(
      (text, [before, after]) => text.replace(before, after),
      SHORT_NOTICE_FORM_LINES.join('\n'),
    )
    .split('\n');
}

const CORRECT_LINES = editForm({
  '35/dias 3.500,00': '36/dias 3.600,00',
  '8.083,33': '8.183,33',
  '7.837,65': '7.937,65',
});
const FAULTY_LINES = editForm({
  '70 13º Salário (Aviso Prévio Indenizado) 250,00\n': '',
  '8.083,33': '7.833,33',
  '133,18': '112,50\n115.1 Desc. uniforme 80,00',
  '245,68': '305,00',
  '7.837,65': '7.528,33',
});
const LARGE_AMOUNT_LINES = editForm({
  '51 Comissões 0,00': '51 Comissões sobre vendas do último trimestre 1.000.000,00',
  '15/03/2024': '15/04/2024',
  '8.083,33': '1.008.083,33',
  '7.837,65': '1.007.837,65',
});

async function readPdf(page: Page, lines: string[]) {
  await pickFile(page, 'choosePdf', await printPdf(page, lines));
  await getButton(page, t('review.addLine')).waitFor();
}

async function openReview(page: Page, lines: string[]) {
  await openDocumentCheck(page);
  await readPdf(page, lines);
}

async function openComparison(page: Page, lines: string[]) {
  await openReview(page, lines);
  await page.getByRole('button', { name: t('review.compare'), exact: true }).click();
}

async function openCrop(page: Page) {
  await openDocumentCheck(page);
  await pickFile(page, 'takePhoto', await photographLines(page, SHORT_NOTICE_STATEMENT_LINES));
  await getButton(page, t('crop.read')).waitFor();
}

async function openBlankItems(page: Page) {
  await openDocumentCheck(page);
  await getButton(page, t('source.typeValues.title')).click();
  await getButton(page, t('review.listItems')).click();
}

async function refuseCamera(page: Page, code: 'cameraDenied' | 'cameraBlocked') {
  await seedStorage(page, { [CAMERA_REFUSAL_KEY]: code });
  await openDocumentCheck(page);
  await getButton(page, t('source.takePhoto.title')).click();
  await page.getByText(t(`failures.${code}.title`)).waitFor();
}

defineScene('document-source', openDocumentCheck);

defineScene('document-pick-error', async (page) => {
  await openDocumentCheck(page);
  await pickFile(page, 'takePhoto', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('a'),
  });
  await page.getByText(t('failures.corruptPhoto.title')).waitFor();
});

defineScene('document-camera-denied', (page) => refuseCamera(page, 'cameraDenied'));

defineScene('document-camera-blocked', (page) => refuseCamera(page, 'cameraBlocked'));

defineScene('document-crop', openCrop);

defineScene('document-reading', async (page) => {
  await openCrop(page);
  // The recognizer's script never arrives, so the read stays in progress.
  await page.route('**/ocr.js', () => undefined);
  await getButton(page, t('crop.read')).click();
  await page.getByRole('progressbar').waitFor();
});

defineScene('document-no-values', (page) => openReview(page, ['Contrato de trabalho']));

defineScene('document-review', (page) => openReview(page, FAULTY_LINES));

defineScene('document-review-large-amount', (page) => openReview(page, LARGE_AMOUNT_LINES));

defineScene('document-review-mismatch', (page) =>
  openReview(page, editForm({ '750,00': '75?,00' })),
);

defineScene('document-review-doubtful', (page) =>
  openComparison(page, editForm({ '750,00': '150,00' })),
);

defineScene('document-mapping', async (page) => {
  await openReview(page, FAULTY_LINES);
  await getButton(page, '65 Férias').click();
  await getButton(page, t('review.removeLine')).click({ trial: true });
});

defineScene('document-line-removed', async (page) => {
  await openReview(page, FAULTY_LINES);
  await getButton(page, '65 Férias').click();
  await getButton(page, t('review.removeLine')).click();
  await page.getByText(t('review.lineRemoved')).waitFor();
});

defineScene('document-typed', openBlankItems);

defineScene('document-discard', async (page) => {
  await openBlankItems(page);
  await page.getByRole('textbox').first().fill('1500');
  await getButton(page, i18n.t('back')).click();
});

defineScene('document-comparison', (page) => openComparison(page, FAULTY_LINES));

defineScene('document-comparison-match', (page) => openComparison(page, CORRECT_LINES));

defineScene('document-comparison-large-amount', (page) => openComparison(page, LARGE_AMOUNT_LINES));

defineScene('document-edited-form', async (page) => {
  await openComparison(page, FAULTY_LINES);
  await getButton(page, i18n.t('result:edit')).click();
});

defineScene('document-prefilled-form', async (page) => {
  await grantPro(page);
  await openPreview(page);
  await getButton(page, t('homeCard.title')).click();
  await readPdf(page, FAULTY_LINES);
  await getButton(page, t('review.continue')).click();
});

async function openSavedEntry(page: Page) {
  await openComparison(page, FAULTY_LINES);
  await getButton(page, t('comparison.acknowledge')).click();
  await getButton(page, i18n.t('history:save.action')).click();
  await page.getByText(i18n.t('history:save.success')).waitFor();
  await page.reload();
  await page.getByRole('tab', { name: i18n.t('tabs.History') }).click();
  await page.getByText(i18n.t('history:checkCount', { count: 1 })).click();
}

defineScene('document-saved-entry', openSavedEntry);

defineScene('document-saved', async (page) => {
  await openSavedEntry(page);
  await getButton(page, t('saved.title', { date: '' }).trim()).click();
});
