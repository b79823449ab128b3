import type { IsoDate, PartialCalcInput } from '../engine';
import { formatDate, formatMoney } from '../explanation';
import {
  createDefaultValues,
  DATE_FIELDS,
  HOURS_FIELDS,
  INTEGER_FIELDS,
  MONEY_FIELDS,
  type FormValues,
} from './formValues';
import { formatHoursText } from './numberText';

const TEXT_FORMATS: { fields: readonly string[]; formatText: (value: string) => string }[] = [
  { fields: MONEY_FIELDS, formatText: formatMoney },
  { fields: DATE_FIELDS, formatText: formatDate },
  { fields: HOURS_FIELDS, formatText: formatHoursText },
  { fields: INTEGER_FIELDS, formatText: String },
];

/** Counts, checkboxes and choices are the same in an input and in a form. */
function toFormValue(name: string, value: unknown): unknown {
  if (Array.isArray(value)) {
    return [0, 1, 2].map((index) => (value[index] ? formatMoney(value[index]) : ''));
  }
  const format = TEXT_FORMATS.find(({ fields }) => fields.includes(name));
  return format ? format.formatText(String(value)) : value;
}

/** The form that `readInput` turns back into `input`. Absent fields get their defaults. */
export function createPrefilledValues(input: PartialCalcInput, currentDate: IsoDate): FormValues {
  const defaultValues = createDefaultValues(input.type, currentDate);
  const entries = Object.entries(input)
    .filter(([name, value]) => name in defaultValues && value !== undefined)
    .map(([name, value]) => [name, toFormValue(name, value)]);
  return { ...defaultValues, ...Object.fromEntries(entries) };
}
