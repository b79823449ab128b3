import type { DocumentItemId, DocumentSection } from '../documentItems';

/** The numbered fields of the official form (TRCT). `56` also stands for `56.1`, `56.2` and so on. */
const ITEM_IDS_BY_CODE: Record<string, DocumentItemId> = {
  '50': 'salaryBalance',
  '51': 'finalMonthExtras',
  '53': 'extraPayBalance',
  '54': 'extraPayBalance',
  '55': 'finalMonthExtras',
  '56': 'finalMonthExtras',
  '58': 'finalMonthExtras',
  '59': 'finalMonthExtras',
  '60': 'latePaymentFine',
  '61': 'earlyTerminationIndemnity',
  '62': 'familyAllowance',
  '63': 'thirteenthSalary',
  '65': 'proportionalVacation',
  '66': 'accruedVacation',
  '67': 'overdueVacation',
  '68': 'vacationThird',
  '69': 'noticePay',
  '70': 'thirteenthOnNotice',
  '71': 'vacationOnNotice',
  '100': 'alimony',
  '101': 'salaryAdvance',
  '102': 'thirteenthAdvance',
  '103': 'noticeDeduction',
  '105': 'payrollLoan',
  '106': 'otherDeductions',
  '108': 'otherDeductions',
  '111': 'otherDeductions',
  '112.1': 'inss',
  '112.2': 'inssOnThirteenth',
  '114.1': 'incomeTax',
  '114.2': 'incomeTaxOnThirteenth',
  '115': 'otherDeductions',
};

const FORM_CODE = /^(?:[5-9]\d|10\d|11[0-6])(?:\.\d{1,2})?$/;
const FIRST_DEDUCTION_CODE = 100;

export function isFormCode(code: string): boolean {
  return FORM_CODE.test(code);
}

/** Restores the dot that OCR drops, as in `1121`. */
export function repairFormCode(code: string): string {
  return code.replace(/^(56|64|66|67|95|112|114|115)(\d)$/, '$1.$2');
}

export function getFormItemId(code: string): DocumentItemId | null {
  return ITEM_IDS_BY_CODE[code] ?? ITEM_IDS_BY_CODE[code.replace(/\.\d+$/, '')] ?? null;
}

export function getFormSection(code: string): DocumentSection {
  return Number(code) < FIRST_DEDUCTION_CODE ? 'earning' : 'deduction';
}
