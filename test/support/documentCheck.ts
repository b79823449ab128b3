import { screen, within } from '@testing-library/react-native';

import type { Services } from '../../src/services/services';
import { SHORT_NOTICE_FORM_LINES } from '../fixtures/documentLines';
import { pressButton } from './actions';
import { calculateTermination } from './calculators';
import { renderProApp } from './renderApp';
import { createFakeTextReader } from './textReader.fake';

/** Opens the source screen for the worker of acceptance check 1, whose notice is R$ 100 short. */
export async function openDocumentCheck(overrides: Partial<Services> = {}) {
  await renderProApp({ textReader: createFakeTextReader(SHORT_NOTICE_FORM_LINES), ...overrides });
  await calculateTermination();
  await pressButton('Conferir documento da empresa');
}

/** From launch to the edit table, through a PDF whose text is `lines`. */
export async function readPdf(lines = SHORT_NOTICE_FORM_LINES, overrides: Partial<Services> = {}) {
  await openDocumentCheck({ textReader: createFakeTextReader(lines), ...overrides });
  await pressButton(/^Abrir PDF/);
  await screen.findByRole('heading', { name: 'Revise o que foi lido' });
}

/** Queries inside the comparison card with this label. */
export function getComparisonCard(label: string) {
  return within(screen.getByLabelText(label));
}
