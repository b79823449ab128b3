import {
  getApplicableTerminationFields,
  isZeroMoney,
  toDecimalString,
  validateInput,
  type TerminationInput,
} from '../../engine';
import type { DocLine } from '../documentCheck';
import { sumValues } from '../lineValues';

/** Each is both an item and the input field that holds its amount. */
export const ADOPTABLE_FIELDS = ['finalMonthExtras', 'salaryAdvance', 'thirteenthAdvance'] as const;

export type AdoptedAmounts = Pick<TerminationInput, (typeof ADOPTABLE_FIELDS)[number]>;

/** The document's last-month extras and advances that `input` lacks or has with another amount. */
export function findAdoptableAmounts(input: TerminationInput, lines: DocLine[]): AdoptedAmounts {
  const applicableFields = getApplicableTerminationFields(input);
  const amounts: AdoptedAmounts = {};
  for (const field of ADOPTABLE_FIELDS.filter((name) => applicableFields.has(name))) {
    const fieldLines = lines.filter(({ mappedItemId }) => mappedItemId === field);
    const amount = sumValues(fieldLines);
    if (!isZeroMoney(amount) && fieldLines.some(({ status }) => status !== 'match')) {
      amounts[field] = toDecimalString(amount);
    }
  }
  return validateInput({ ...input, ...amounts }).length === 0 ? amounts : {};
}
