import * as v from 'valibot';

import { CALCULATOR_TYPES } from '../../../engine';
import { decimalSchema, timestampSchema } from './primitives';

/** What the History list shows, so that listing parses no result. */
export const entrySummarySchema = v.object({
  id: v.string(),
  label: v.string(),
  type: v.picklist(CALCULATOR_TYPES),
  net: decimalSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type EntrySummary = v.InferOutput<typeof entrySummarySchema>;
