import * as v from 'valibot';

import { type Breakdown, CALCULATOR_TYPES, ITEM_IDS, ITEM_KINDS } from '../../../engine';
import type { Calculation } from '../../../explanation';
import { calcInputSchema } from './calcInputSchema';
import { calcResultSchema } from './calcResultSchema';
import { decimalSchema } from './primitives';

const engineRecordSchema = v.record(v.string(), v.unknown());

const commonBreakdownEntries = {
  items: v.array(
    v.object({
      id: v.picklist(ITEM_IDS),
      kind: v.picklist(ITEM_KINDS),
      amount: decimalSchema,
      operands: engineRecordSchema,
      legalRefs: v.array(v.string()),
    }),
  ),
  gross: decimalSchema,
  deductions: decimalSchema,
  net: decimalSchema,
  tableVersion: v.string(),
  warnings: v.array(v.object({ code: v.string() })),
};

/** Checks items and totals in full, and the engine's operands and facts only for presence. */
const breakdownOutlineSchema = v.variant('type', [
  v.object({
    type: v.literal('termination'),
    ...commonBreakdownEntries,
    employerPayment: decimalSchema,
    fgtsPayment: decimalSchema,
    facts: engineRecordSchema,
    deadlines: engineRecordSchema,
  }),
  v.object({
    type: v.picklist(CALCULATOR_TYPES.filter((type) => type !== 'termination')),
    ...commonBreakdownEntries,
  }),
]);

export const calculationSchema: v.GenericSchema<unknown, Calculation> = v.object({
  id: v.string(),
  input: calcInputSchema,
  breakdown: v.custom<Breakdown>((value) => v.is(breakdownOutlineSchema, value)),
  result: calcResultSchema,
});
