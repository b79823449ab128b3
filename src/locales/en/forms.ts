import type { forms as portuguese } from '../pt-BR/forms';
import type { Translation } from '../translation';

export const forms: Translation<typeof portuguese> = {
  calculate: 'Calculate',
  missingFields: 'Still missing: {{fields}}',
  invalidFields: 'Check: {{fields}}',
  optional: 'Optional',
  none: 'None',
  helpFor: 'Help: {{label}}',
  calendarFor: 'Calendar: {{label}}',
  increase: 'Increase: {{label}}',
  decrease: 'Decrease: {{label}}',
  returnKey: { next: 'Next', done: 'Done' },
  datePlaceholder: 'dd/mm/yyyy',
  filledCount_one: '1 filled in',
  filledCount_other: '{{count}} filled in',
  month: 'Month',
  chooseMonth: 'Choose the month',
  weeklyHours: 'Hours per week',
  clear: {
    action: 'New calculation',
    title: 'Start a new calculation?',
    description: 'What you typed in this form will be erased.',
    confirm: 'Erase and start',
  },
  groups: {
    ending: 'How the contract ended',
    contract: 'Contract',
    balances: 'Vacation, FGTS and dependents',
    rare: 'Extra pay, averages and deductions',
    extraPay: 'Besides the salary',
    finalMonth: 'Last month',
    vacation: 'Vacation',
    advances: 'Advances and deductions',
    payment: 'Payment and withdrawal',
    lastSalaries: 'Last three salaries',
    workHistory: 'Your time at work',
    salaryAndFamily: 'Salary and family',
    optionalDeductions: 'Deductions (if any)',
    thisYear: 'This year',
    salaryAndHours: 'Salary and hours worked',
    overtimeMonth: 'Month of the overtime',
    workweek: 'Your working hours',
    tables: 'Tables',
  },
  labels: {
    reason: 'Reason',
    noticeMode: 'Notice',
    hasEarlyTerminationClause: 'The contract allows leaving early',
    isNoticeDeducted: 'The employer will deduct the notice',
    hasNewJob: 'I already have another job',
    hireDate: 'Hire date',
    endDate: 'Last day',
    fixedTermPlannedEnd: 'Planned end',
    monthlySalary: 'Gross salary',
    accruedVacationPeriods: 'Accrued vacation',
    isThirteenthPaid: "I already got this year's whole 13th",
    fgtsBalance: 'FGTS balance',
    dependents: 'Dependents',
    averageExtras: 'Average extras',
    hazardPercent: 'Hazard pay',
    hasDangerPay: 'I get danger pay',
    familyAllowanceChildCount: 'Children for family allowance',
    finalMonthExtras: "Month's extras",
    finalMonthUnpaidDays: 'Unpaid days',
    workedNoticeDays: 'Notice served',
    usedVacationDays: 'Days already taken',
    unjustifiedAbsences: 'Absences',
    thirteenthAdvance: '13th advance',
    salaryAdvance: 'Salary advance',
    payrollLoan: 'Payroll loan',
    alimony: 'Alimony',
    otherDeductions: 'Other deductions',
    paymentDate: 'Payment date',
    hasBirthdayWithdrawal: 'I chose the birthday withdrawal',
    last3Salaries: {
      '0': 'Last salary',
      '1': 'Second to last salary',
      '2': 'Third to last salary',
    },
    monthsWorkedLast36: 'Months worked',
    priorRequests: 'Which request is this?',
    grossSalary: 'Gross salary',
    days: 'Vacation days',
    sellTenDays: 'Sell 10 days',
    monthsWorked: 'Months worked',
    firstInstallmentPaid: '1st installment paid',
    hours50: 'Hours at 50%',
    hours100: 'Hours at 100%',
    monthlyHours: 'Hours per month',
    weeklyRestDayCount: 'Days off per week',
    workingDays: 'Working days',
    restDays: 'Rest days',
    referenceDate: 'Reference date',
  },
  hints: {
    hasEarlyTerminationClause:
      'Look in the contract for a "rescisão antecipada" clause or CLT art. 481. With it, notice applies.',
    isNoticeDeducted: 'Clear this if the employer let you go without charging those days.',
    hasNewJob: 'Check this if you asked to be released because you found another job.',
    endDate: 'Use your last day at work, without adding notice that you will not serve.',
    fixedTermPlannedEnd:
      'The day the current term would end. It is in the contract or its extension.',
    accruedVacationPeriods_one: 'Choose 1 if you have not yet taken the vacation for this period:',
    accruedVacationPeriods_other: 'For how many of these periods have you not taken vacation?',
    vacationPeriod: '• {{start}} to {{end}}',
    periodCompletesOnEndDate:
      'You complete a vacation period on the very last day. It is already counted.',
    workedNoticeDays: 'How many days of the notice you worked.',
    isThirteenthPaid: 'Check this if both installments have been paid.',
    fgtsBalance: 'Optional. Left blank, the app estimates it.',
    dependents: 'Those you declare for income tax.',
    hazardPercent: 'The rate is on your payslip ("insalubridade") and applies to the minimum wage.',
    hasDangerPay:
      '30% of the salary, on your payslip ("periculosidade"). With hazard pay, only the larger counts.',
    familyAllowanceChildCount: 'Under 14 or disabled. The app checks whether your pay qualifies.',
    paymentDate:
      'Only if you were paid: see your bank statement. If late, the employer owes you a fine.',
    hasBirthdayWithdrawal:
      'See the FGTS app ("saque-aniversário"). You then withdraw only the fine.',
    reasonNotEligible:
      'This reason gives no unemployment insurance. It is for workers dismissed without just cause.',
    last3Salaries: 'Worked under three months? Fill in only those you received.',
    monthsWorkedLast36:
      'In registered jobs, in the last 3 years. Do not count months used for an earlier request.',
    sellTenDays: 'You work those days and are paid for them, plus 1/3 ("abono").',
    daysLimited:
      'Selling 10 days, you take at most {{maximum}}. The calculation uses {{maximum}} days.',
    monthsWorked: 'Count the months with 15 days of work or more, through December.',
    firstInstallmentPaid: 'Optional. Left blank, the app uses half of the 13th.',
    hours50: 'On normal working days. Type 10:30 or 10,5.',
    hours100: 'On days off and holidays, with no other day of rest instead.',
    decimalHours: 'That is {{hours}} h and {{minutes}} min. To type minutes, use a colon: 10:30.',
    weeklyHours: 'The legal limit is 44 hours until 15/12/2026, 42 until 15/12/2027, then 40.',
    monthDays: 'Counted from the calendar and national holidays. Adjust for local holidays.',
    referenceDate: {
      unemployment: 'The day you left. It selects the insurance table.',
      net: 'The pay day. It selects the INSS and income tax tables.',
      vacation: 'The day the vacation is paid. It selects the INSS and income tax tables.',
      thirteenth: 'A day in the year of this 13th. It selects the INSS and income tax tables.',
      overtime: 'A day in the month of the overtime. It selects the legal working hours.',
    },
  },
  help: {
    baseSalary:
      'Your base monthly salary, before deductions. It is on your payslip and in the Carteira de Trabalho Digital app. Overtime, commissions, hazard and danger pay go in "Extra pay, averages and deductions".',
    salaryWithExtraPay:
      'Your monthly salary before deductions, plus hazard or danger pay if you get it. It is on your payslip.',
    grossSalary:
      'All you earn in the month, before deductions: salary, overtime, commissions and extra pay. On your payslip it is "total de vencimentos", less any family allowance.',
    fgtsBalance:
      'In the FGTS app, open this employer\'s statement and look for "valor para fins rescisórios". It includes past withdrawals, and the fine is calculated on it.',
    averageExtras:
      'Add the overtime, commissions and night pay of your last 12 payslips and divide by 12. With less time in the job, divide by the months you worked.',
    finalMonthExtras:
      'Overtime, commissions and night pay of the last month that are still unpaid, in reais. See your time sheet or use the overtime calculator.',
    finalMonthUnpaidDays:
      'How many days of the last month will not be paid: unexcused absences and the rest days lost with them. See your time sheet.',
    workedNoticeDays:
      'How many days of notice you worked before leaving. Count from the day after the notice letter to the last day.',
    usedVacationDays:
      'How many days of the oldest accrued period you have taken or sold. See the vacation receipt or the Carteira de Trabalho Digital app.',
    unjustifiedAbsences:
      "How many unexcused absences you had since the contract's last anniversary. See your time sheet. Up to 5 change nothing.",
    thirteenthAdvance:
      "The first installment of this year's 13th, if you received it. See November's payslip or the vacation receipt.",
    salaryAdvance:
      'The salary advance ("vale") you already received in the last month. See your bank statement.',
    payrollLoan:
      'The amount of the payroll loan ("consignado") to be deducted at termination. See your payslip or the loan contract.',
    alimony:
      'Alimony that the employer withholds by court order or deed. See your payslip. It lowers your income tax.',
    otherDeductions:
      'Add up transport and meal vouchers, health plan and other deductions on your payslip. Leave out INSS and income tax: the app calculates both.',
    last3Salaries:
      'Your gross pay for the three months before leaving, with overtime and extra pay. See your payslips or the Carteira de Trabalho Digital app.',
    monthlyHours:
      'The divisor that gives your hourly rate: the weekly hours times 5. It is in your contract or on your payslip.',
  },
  reasons: {
    withoutCause: {
      label: 'I was dismissed without cause',
      description: 'The employer decided, alleging no misconduct',
    },
    resignation: { label: 'I resigned', description: 'You decided to leave' },
    agreement: {
      label: 'We agreed to end it',
      description: 'Both sides wanted to end the contract',
    },
    justCause: {
      label: 'I was dismissed for just cause',
      description: 'The employer alleges serious misconduct',
    },
    probationEnd: { label: 'My probation ended', description: 'On the agreed day' },
    fixedTermEnd: { label: 'My fixed term ended', description: 'On the agreed day' },
    fixedTermEarlyByEmployer: {
      label: 'I was let go before the term ended',
      description: 'In probation or a fixed-term contract',
    },
    fixedTermEarlyByEmployee: {
      label: 'I left before the term ended',
      description: 'In probation or a fixed-term contract',
    },
    indirectDismissal: {
      label: "I left over the employer's misconduct",
      description: 'Indirect dismissal, which a court must recognize',
    },
  },
  noticeModes: {
    worked: { label: 'Worked', description: 'You work 30 days after being told.' },
    indemnified: {
      label: 'Paid in lieu',
      description: 'You leave at once and the employer pays those days.',
    },
    waived: { label: 'Waived', description: 'The employer released you from working the notice.' },
  },
  owedNoticeModes: {
    worked: { label: 'Worked', description: 'You work 30 days after resigning.' },
    waived: { label: 'Not served', description: 'You leave without serving the 30 days.' },
  },
  priorRequests: { '0': '1st request', '1': '2nd request', '2': '3rd or later' },
  weeklyRestDays: {
    byLaw: { label: 'By law', description: 'One day off until 15/12/2026, two from 16/12/2026.' },
    '1': { label: '1 day', description: 'Counts Sundays.' },
    '2': { label: '2 days', description: 'Counts Saturdays and Sundays.' },
  },
  serviceLength: {
    label: '{{duration}} in the job',
    separator: ' and ',
    years_one: '1 year',
    years_other: '{{count}} years',
    months_one: '1 month',
    months_other: '{{count}} months',
    days_one: '1 day',
    days_other: '{{count}} days',
  },
};
