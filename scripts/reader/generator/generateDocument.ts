import type { Browser } from '@playwright/test';

import type { ExpectedDocument } from '../scoreDocument';
import {
  type Content,
  createFormContent,
  createStatementContent,
  getNet,
  isUsed,
  sumItems,
} from './content';
import { renderForm } from './formLayout';
import { createPageStyle } from './pageStyle';
import { createRandom } from './random';
import { type Medium, renderMedium } from './renderMedium';
import { renderStatement } from './statementLayout';

export interface GeneratedDocument {
  bytes: Buffer;
  expected: ExpectedDocument;
}

const toDecimal = (centavos: number): string => (centavos / 100).toFixed(2);

function getExpectedDocument(content: Content): ExpectedDocument {
  const toLines = (
    section: 'earning' | 'deduction',
    items: Content['earnings'],
  ): ExpectedDocument['lines'] =>
    items.filter(isUsed).map(({ code, centavos }) => ({
      code: code || null,
      value: toDecimal(centavos),
      section,
    }));
  return {
    lines: [...toLines('earning', content.earnings), ...toLines('deduction', content.deductions)],
    totals: {
      gross: toDecimal(sumItems(content.earnings)),
      deductions: toDecimal(sumItems(content.deductions)),
      net: toDecimal(getNet(content)),
    },
  };
}

/** Generates a document with fictitious data: a ruled form for an even `seed`, else a statement. */
export async function generateDocument(
  browser: Browser,
  seed: number,
  medium: Medium,
): Promise<GeneratedDocument> {
  const random = createRandom(seed);
  const [createContent, renderLayout] =
    seed % 2 === 0 ? [createFormContent, renderForm] : [createStatementContent, renderStatement];
  const content = createContent(random);
  const html = `<style>${createPageStyle(random)}</style>${renderLayout(random, content)}`;
  return {
    bytes: await renderMedium(browser, random, html, medium),
    expected: getExpectedDocument(content),
  };
}
