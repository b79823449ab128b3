import type { ItemId } from '../engine';

export const DOCUMENT_SECTIONS = ['earning', 'deduction'] as const;
export type DocumentSection = (typeof DOCUMENT_SECTIONS)[number];

/** The items that a line of a termination document can map to, in the order of the form. */
export const ITEM_IDS_BY_SECTION = {
  earning: [
    'salaryBalance',
    'extraPayBalance',
    'finalMonthExtras',
    'familyAllowance',
    'noticePay',
    'thirteenthSalary',
    'thirteenthOnNotice',
    'accruedVacation',
    'overdueVacation',
    'proportionalVacation',
    'vacationOnNotice',
    'vacationThird',
    'earlyTerminationIndemnity',
    'latePaymentFine',
    'fgtsFine',
  ],
  deduction: [
    'inss',
    'incomeTax',
    'inssOnThirteenth',
    'incomeTaxOnThirteenth',
    'alimony',
    'thirteenthAdvance',
    'salaryAdvance',
    'payrollLoan',
    'otherDeductions',
    'noticeDeduction',
  ],
} as const satisfies Record<DocumentSection, readonly ItemId[]>;

export const DOCUMENT_ITEM_IDS = [
  ...ITEM_IDS_BY_SECTION.earning,
  ...ITEM_IDS_BY_SECTION.deduction,
] as const;
export type DocumentItemId = (typeof DOCUMENT_ITEM_IDS)[number];

export function getItemSection(itemId: DocumentItemId): DocumentSection {
  return ITEM_IDS_BY_SECTION.earning.some((id) => id === itemId) ? 'earning' : 'deduction';
}
