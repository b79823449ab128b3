import * as v from 'valibot';

import { ITEM_IDS, ITEM_KINDS } from '../../../engine';
import type { CalcResult } from '../../../explanation/calcResult';
import { dateSchema, decimalSchema, languageSchema, timestampSchema } from './primitives';

const legalLinksSchema = v.array(
  v.looseObject({ label: v.string(), url: v.pipe(v.string(), v.startsWith('https://')) }),
);

const monthStripSchema = v.looseObject({
  type: v.literal('monthStrip'),
  months: v.array(v.looseObject({ initial: v.string(), isCounted: v.boolean() })),
  textEquivalent: v.string(),
});

const stackedBarSchema = v.looseObject({
  type: v.literal('stackedBar'),
  segments: v.array(v.looseObject({ label: v.string(), amount: decimalSchema })),
  textEquivalent: v.string(),
});

const itemSchema = v.looseObject({
  id: v.picklist(ITEM_IDS),
  kind: v.picklist(ITEM_KINDS),
  label: v.string(),
  caption: v.string(),
  amount: decimalSchema,
  amountText: v.optional(v.string()),
  formulaText: v.string(),
  rationale: v.string(),
  tableText: v.optional(v.string()),
  legalRef: v.string(),
  legalLinks: legalLinksSchema,
  chart: v.optional(v.variant('type', [monthStripSchema, stackedBarSchema])),
});

const nextStepSchema = v.looseObject({
  id: v.picklist(['payment', 'fgts', 'unemployment', 'documents', 'claim']),
  title: v.string(),
  description: v.string(),
  date: v.optional(dateSchema),
  legalLinks: legalLinksSchema,
});

export const calcResultSchema: v.GenericSchema<unknown, CalcResult> = v.looseObject({
  language: languageSchema,
  inputSummary: v.array(v.looseObject({ label: v.string(), value: v.string() })),
  items: v.array(itemSchema),
  gross: decimalSchema,
  deductions: decimalSchema,
  net: decimalSchema,
  distribution: v.optional(stackedBarSchema),
  warnings: v.array(v.string()),
  notes: v.array(v.string()),
  nextSteps: v.array(nextStepSchema),
  tableVersion: v.string(),
  computedAt: timestampSchema,
});
