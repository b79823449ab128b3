import type { resultNotices as portuguese } from '../pt-BR/resultNotices';
import type { Translation } from '../translation';

export const resultNotices: Translation<typeof portuguese> = {
  tableVersion: 'Tables {{year}}, v{{revision}}',
  distribution: {
    employer: 'The employer pays by {{date}}',
    fgts: 'Fine, in your FGTS account',
    net: 'You keep',
  },
  warnings: {
    tablesOutdated:
      'The app’s tables run until {{validUntil}}, and your calculation has a later date. We used the latest we have: INSS, tax and benefits may have changed.',
    belowMinimumWage:
      'The salary entered is below the minimum wage of {{minimumWage}}. That can happen in part-time work; otherwise it is worth checking.',
    probationTooLong:
      'Probation may last up to {{maximumDays}} days, and yours lasted {{contractDays}}. Past the limit the contract becomes open-ended, and a dismissal pays notice and the FGTS fine. It is worth checking.',
    workedNoticeTooShort:
      'Worked notice lasts 30 days, but the whole contract lasted {{days}}. Check the dates and the type of notice.',
    deductionsAboveRemuneration:
      'Other deductions, with any notice not served, exceed one month’s pay ({{remuneration}}), which is the CLT’s limit (art. 477, § 5). It is worth checking.',
    deductionsCapped:
      'The deductions exceed what the employer owes. Termination pay cannot be negative, so {{uncoveredAmount}} was left undeducted. That does not cancel debts such as alimony or a loan.',
    vacationTooShort:
      'Under the CLT (art. 134, § 1), no vacation may be shorter than {{minimumDays}} days.',
  },
  notes: {
    clause:
      'Because the contract has an early termination clause (CLT, art. 481), the rules of an open-ended contract apply.',
    indirectDismissal:
      'Indirect dismissal depends on a labor court’s decision. These amounts and deadlines apply only if the court confirms it, and the FGTS withdrawal comes after the decision.',
    justCause:
      'Just cause pays no notice, no FGTS fine, and no proportional 13th salary or vacation. The TST has yet to rule on those last two (Tema 96).',
    newJob:
      'Because you were released from notice and already have a new job, the employer need not pay those days (TST Súmula 276).',
    agreementProjection:
      'Under an agreement, we count half the notice days as time worked, until {{date}}. Some courts count the whole notice.',
    periodOnEndDate:
      'You complete another year on your last day. That vacation is already in “Accrued vacation”.',
    periodLost:
      'You complete another year on your last day, but with more than 32 unexcused absences that year earns no vacation (CLT, art. 130).',
    previousThirteenth:
      'We assume that last year’s 13th salary was paid. If it was not, the employer owes that too.',
    thirteenthPaid:
      'We assume that you already got {{twelfths}} of this year’s 13th salary, with its deductions. If you got more, the employer may offset the difference.',
    fgtsEstimated:
      'The FGTS balance is an estimate. For a closer figure, enter the “valor para fins rescisórios” from the FGTS app.',
    fgtsNotEstimated:
      'For a contract under 15 days, the estimated FGTS balance is zero. The employer must still deposit 8% of the pay for the days worked: check it in the FGTS app.',
    familyAllowanceAboveLimit:
      'There is no family allowance because it is only for pay of up to {{payLimit}} a month.',
    qualifyingMonths:
      'To be eligible, you must have been paid in at least {{requiredMonths}} of the {{qualifyingMonths}} months before the dismissal.',
    consecutiveMonths:
      'To be eligible, you must have been paid in each of the {{qualifyingMonths}} months before the dismissal.',
    noOtherIncome:
      'You must have no other income that supports your family, and no retirement pension or other monthly INSS benefit, except a survivor pension or the accident allowance (auxílio-acidente).',
    requestWindow: 'The request must be made from day 7 to day 120 after the dismissal.',
    wholeReal:
      'When paid, the installment is rounded up to a whole real (Lei 7.998/1990, art. 4, § 4).',
    vacationDaysLimited: 'Because you sell 10 days, your time off is limited to {{days}}.',
    vacationTaxedAlone:
      'Deductions are calculated on the vacation alone. In the payroll of each month of the vacation, INSS is calculated together with the salary for the days worked, so the deduction can change.',
    noSecondInstallment:
      'After the deductions and the first installment, nothing is left for the second.',
    noOvertime: 'No overtime hours were entered.',
    beforeTax:
      'The amounts are before tax: on your payslip they add to the salary and carry INSS and income tax.',
    restDaysIncludeHolidays: 'Rest days include the month’s weekly days off and holidays.',
  },
};
