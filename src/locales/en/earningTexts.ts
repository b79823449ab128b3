import type { earningTexts as portuguese } from '../pt-BR/earningTexts';
import type { Translation } from '../translation';

export const earningTexts: Translation<typeof portuguese> = {
  entered: 'Amount entered',
  halfOfDays: 'Half of {{days}}',
  remuneration: 'Monthly pay',
  salaryTerm: '{{amount}} salary',
  extraPayTerm: '{{amount}} extra pay',
  averageExtrasTerm: '{{amount}} average extras',
  monthStrip_zero: 'No month counted.',
  monthStrip_one: '{{count}} month counted: {{month}}.',
  monthStrip_other: '{{count}} months counted, starting in {{month}}.',
  salaryBalance: {
    caption: '{{days}} of {{month}}',
    rationale:
      'Your salary for the days you worked in the last month. Each day is worth 1/30 of the salary, and a whole month counts as 30 days.',
  },
  extraPayBalance: {
    hazard: {
      label: 'Hazard pay',
      rationale:
        'Work that harms your health pays a percentage of the minimum wage. This is the share for the days of the last month.',
    },
    danger: {
      label: 'Danger pay',
      rationale:
        'Dangerous work pays an extra 30% of the salary. It does not add to hazard pay: the larger applies. This is the share for the days of the last month.',
    },
    step: 'Monthly extra pay',
  },
  finalMonthExtras: {
    rationale:
      'Overtime, commissions and night pay from the last month are part of your salary and are paid on termination.',
  },
  familyAllowance: {
    rationale:
      'Workers who earn up to {{payLimit}} a month get a quota for each child who is under 14 or disabled. Nothing is deducted from it.',
  },
  noticePay: {
    maximum: 'Legal maximum',
    rule: 'Notice is 30 days, plus 3 for each full year with the employer, up to 90 days.',
    indemnified: 'The days you did not work are paid in cash.',
    worked: 'Only 30 days can be worked; the rest are paid in cash.',
    waived:
      'Even when it releases you from serving them, the employer pays these days, unless you already have a new job.',
    halved: 'Under an agreement, the employer pays half.',
  },
  thirteenthSalary: {
    fullYearLabel: '13th salary',
    rationale:
      'You earn 1/12 of the 13th salary for each month of the year. A month counts with 15 days of work or more.',
    zeroRationale:
      'No month of this year reached 15 days of work by your last day, so the amount is zero.',
  },
  thirteenthOnNotice: {
    rationale:
      'Paid notice counts as time worked. It extends the contract to {{date}}, which adds to your 13th salary.',
  },
  accruedVacation: {
    finalPeriodTerm: '{{days}} from the period that ends on the last day',
    rationale:
      'Every 12 months of work earn 30 days of vacation. Those you did not take are paid however the contract ends.',
  },
  overdueVacation: {
    rationale:
      'The employer had 12 months to grant this vacation and the deadline passed. So it is paid twice: once under “Accrued vacation” and again here.',
  },
  proportionalVacation: {
    rationale:
      'You earn 1/12 of a vacation for each month worked since {{date}}. Months run from your hire day, and 15 days or more left over count as a month.',
    zeroRationale:
      'Proportional vacation would count from {{date}}, and its first month needs 15 days of work. Your last day comes before that, so the amount is zero.',
  },
  absences: 'Because of unjustified absences, the period earns {{days}} of vacation instead of 30.',
  vacationOnNotice: {
    rationale:
      'Paid notice counts as time worked. It extends the contract to {{date}}, which adds to your vacation.',
  },
  vacationThird: {
    caption: 'On {{amount}}',
    rationale: 'The Constitution adds one third to all vacation pay.',
  },
  earlyTerminationIndemnity: {
    rationale:
      'The contract was to run until {{date}} and the employer ended it early. It pays half of what you would have earned until then.',
  },
  earlyTerminationLiabilityCap: {
    caption: 'Only for a proven loss',
    rationale:
      'The contract was to run until {{date}} and you left early. The employer may claim only a loss that it proves, and never more than this. It was not deducted from the total.',
  },
  latePaymentFine: {
    caption: 'The deadline was {{date}}',
    step: 'One month’s pay',
    rationale:
      'Payment on {{date}} is past the 10-day deadline. Unless you caused the delay, you can claim this fine. It is not in the total.',
  },
  grossSalary: {
    caption: 'Before deductions',
    rationale: 'The month’s salary before any deduction. INSS and income tax are calculated on it.',
  },
  vacationPay: {
    rationale:
      'On vacation you get what you would earn at work, including your average overtime and commissions.',
  },
  vacationBonus: {
    caption: '{{days}} sold, no deductions',
    step: 'Sold days, with the third',
    rationale:
      'The sale of 10 vacation days, with their extra third (hence × 4 ÷ 3). No INSS or income tax is deducted.',
  },
  dueDate: 'By {{date}}',
  firstInstallment: {
    rationale:
      'The first installment is an advance, usually half of the 13th salary. Nothing is deducted from it.',
  },
  secondInstallment: {
    incomeTaxTerm: '{{amount}} income tax',
    firstTerm: '{{amount}} first installment',
    rationale:
      'The rest of the 13th salary. INSS and income tax on the whole amount come out of this installment, so it is usually smaller.',
  },
  overtime50: {
    rationale:
      'A normal hour is the salary divided by the month’s hours. An overtime hour is worth at least 50% more.',
  },
  overtime100: {
    rationale:
      'A normal hour is the salary divided by the month’s hours. On holidays and rest days, with no day off in return, it is worth double.',
  },
  weeklyRestPay: {
    rationale:
      'Weekly days off and holidays are paid too. Regular overtime raises the pay for those days in the same proportion.',
  },
};
