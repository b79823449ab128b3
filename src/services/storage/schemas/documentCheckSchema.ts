import * as v from 'valibot';

import {
  DOCUMENT_ITEM_IDS,
  DOCUMENT_SECTIONS,
  DOCUMENT_SOURCES,
  type DocumentCheck,
  LINE_SEVERITIES,
  LINE_STATUSES,
} from '../../../documents';
import { decimalSchema, languageSchema, timestampSchema } from './primitives';

const lineSchema = v.looseObject({
  id: v.string(),
  label: v.string(),
  rawText: v.string(),
  mappedItemId: v.nullable(v.picklist(DOCUMENT_ITEM_IDS)),
  section: v.picklist(DOCUMENT_SECTIONS),
  appValue: v.nullable(decimalSchema),
  value: v.nullable(decimalSchema),
  difference: decimalSchema,
  status: v.picklist(LINE_STATUSES),
  statusText: v.string(),
  severity: v.picklist(LINE_SEVERITIES),
  note: v.string(),
});

export const documentCheckSchema: v.GenericSchema<unknown, DocumentCheck> = v.looseObject({
  id: v.string(),
  savedCalcId: v.nullable(v.string()),
  source: v.picklist(DOCUMENT_SOURCES),
  createdAt: timestampSchema,
  language: languageSchema,
  headline: v.looseObject({ title: v.string(), amountText: v.string(), caption: v.string() }),
  netDifference: decimalSchema,
  lines: v.array(lineSchema),
  warnings: v.array(v.string()),
  fgtsFine: v.nullable(
    v.looseObject({ label: v.string(), amount: decimalSchema, note: v.string() }),
  ),
});
