import type { comparison as portuguese } from '../pt-BR/comparison';
import type { Translation } from '../translation';

export const comparison: Translation<typeof portuguese> = {
  statuses: {
    match: 'Match',
    lower: 'Lower',
    higher: 'Higher',
    missing: 'Missing',
    extra: 'Extra',
  },
  acknowledged: 'Recognized',
  unnamedLine: 'Unnamed line',
  headline: {
    title_one: '1 item to check',
    title_other: '{{count}} items to check',
    less: '{{amount}} less',
    more: '{{amount}} more',
    sameNet: 'Same net pay',
    caption: 'in your net pay, adding up the items below',
    captionWithLoss: 'adding up the items below. Even so, {{amount}} less is worth checking.',
    allMatch: {
      title: 'Nothing to check',
      amountText: 'All match',
      caption: 'the amounts in the document agree with the calculation',
    },
    unconfirmed: {
      title: 'Reading not confirmed',
      amountText: 'Review the lines',
      caption: 'what was read matches, but lines may have been left out',
    },
  },
  groups: {
    thirteenth: '13th salary, added up',
    thirteenthNet: '13th salary, less advance and taxes',
    proportionalVacation: 'Proportional vacation, added up',
    vacation: 'Vacation, added up',
    vacationWithThird: 'Vacation and one-third, added up',
    finalMonth: 'Salary and extras of the last month',
    balanceLessAbsences: 'Salary balance, less absences',
    inss: 'INSS, added up',
    incomeTax: 'Income tax, added up',
    enteredDeductions: 'Deductions you entered',
    cappedDeductions: 'Deductions, less the balance adjustment',
  },
  contract: {
    hireDate: 'The hire date in the document is {{documentDate}}; you entered {{enteredDate}}.',
    endDate: 'The end date in the document is {{documentDate}}; you entered {{enteredDate}}.',
    reason: 'The document gives another reason for leaving: {{reason}}.',
  },
  warnings: {
    readingDoubtful:
      'The totals of the document did not confirm the reading. Review the lines before you talk to the employer.',
    tablesOutdated:
      'The tables in the app are older than this termination. INSS and income tax may have changed.',
    latePayment:
      'You entered a payment after {{deadline}}. The late payment fine of {{amount}} is not in the document and can be claimed separately.',
  },
  fgtsFine: {
    note: 'The fine is not on the form: it is deposited in your FGTS account. Check it in the FGTS app.',
    estimated:
      'An estimate. The fine is not on the form: it is deposited in your FGTS account. Check it in the FGTS app.',
  },
  notes: {
    acknowledged: 'You recognized this deduction. It is left out of the difference.',
    groupMatch: 'The employer split these items another way, but the sum is the same.',
    groupWithThird:
      'The document adds the one-third to the vacation. Ask how many twelfths and which pay were used.',
    groupHigher: 'Ask whether the part for the notice period is included.',
    rounding: "The difference is a few centavos, which usually comes from the employer's rounding.",
    possiblyUnread:
      'First, look at the paper to see whether this line was left out of the reading.',
    equalUnmappedLine:
      'A line with no item has this same amount. If that is the one, go back and choose its item.',
    higherPay:
      'The amount corresponds to a monthly pay of about {{impliedPay}}; you entered {{pay}}. Employers add an average of overtime and commissions, a different one for each item.',
    lowerPay:
      'The amount corresponds to a monthly pay of about {{impliedPay}}; you entered {{pay}}. Ask which pay was used.',
    balanceMissing_one: 'The document does not pay 1 day of the last month.',
    balanceMissing_other:
      'The document does not pay the {{count}} days of the last month. See whether your payslip did.',
    extraPayMissing:
      'The document has no hazard or danger pay for the last month. Ask whether the salary balance includes it.',
    balanceByRealDays:
      'The employer divided by the {{monthDays}} days of the month, not by 30. That is the eSocial method, and it is accepted.',
    balanceDays_one:
      'The amount equals 1 day; the calculation counts {{paidDays}}. Check the absences.',
    balanceDays_other:
      'The amount equals {{count}} days; the calculation counts {{paidDays}}. Check the absences and the last day.',
    balanceOther_one: 'The calculation counts 1 day in the last month. Ask which salary was used.',
    balanceOther_other:
      'The calculation counts {{count}} days in the last month. Ask which salary and how many days were used.',
    noticeMissing: 'The document has no pay in lieu of notice.',
    noticeDays_one: 'The amount equals 1 day.',
    noticeDays_other: 'The amount equals {{count}} days.',
    noticeEntitlement_zero: 'With less than 1 year, you have {{noticeDays}} days.',
    noticeEntitlement_one: 'With 1 full year, you have {{noticeDays}} days.',
    noticeEntitlement_other: 'With {{count}} full years, you have {{noticeDays}} days.',
    noticeNotWorked_one: 'Of those, 1 was not worked and is paid on termination.',
    noticeNotWorked_other: 'Of those, {{count}} were not worked and are paid on termination.',
    noticeHalved: 'Under an agreement, they are paid at half.',
    projectionMissing: 'The notice extends the contract to {{date}} and adds {{count}}/12.',
    twelfthsMissing: 'The calculation counts {{count}}/12, which the document does not show.',
    twelfths: 'The amount equals {{impliedCount}}/12; the calculation counts {{count}}/12.',
    twelfthsShort_one: 'It is one twelfth short: every month with 15 days or more counts.',
    twelfthsShort_other: 'It is {{count}} twelfths short: every month with 15 days or more counts.',
    days_one: 'The amount equals 1 day; the calculation counts {{days}}.',
    days_other: 'The amount equals {{count}} days; the calculation counts {{days}}.',
    missing: {
      accruedVacation:
        'The calculation counts {{days}} days of accrued vacation. Check in your work card whether you took them.',
      overdueVacation:
        'Vacation not granted in time is paid double. The calculation counts {{days}} such days.',
      earlyTerminationIndemnity:
        'The contract had {{days}} days left, and the employer pays half of them. See whether it has an early termination clause.',
    },
    thirdMissing: 'The one-third is missing. It is due on all vacation paid on termination.',
    thirdFollows:
      'The one-third is right for the vacation in the document: it only follows from that difference.',
    thirdOther:
      'The vacation in the document adds up to {{vacation}}, and one third of that is {{third}}.',
    fineWithDeposit: 'The amount includes the fine on the final deposit, which is right.',
    fineEstimated:
      'The calculation estimated your balance. See the “valor para fins rescisórios” in the FGTS app.',
    fineOther:
      'The fine is {{percent}}% of the “valor para fins rescisórios”. Check it in the FGTS app.',
    familyAllowance:
      "Check that the employer has your children's documents, and how many it counted.",
    enteredEarning:
      "The calculation uses the amount you entered. Compare it with the month's time sheet and commissions.",
    extraEarning: {
      familyAllowance:
        'You entered no children for the family allowance. It does not change the other items.',
      unmapped:
        'The calculation has no such payment. If it is one of its items, go back and choose the item.',
      finalMonthExtras:
        'You entered no overtime or commissions for the last month. Compare with your time sheet.',
      extraPayBalance:
        'You entered no hazard or danger pay. Add it to the calculation: it raises the other items.',
      accruedVacation:
        'You entered no accrued vacation. If you have a period left, add it to the calculation.',
      other:
        'The calculation does not expect this payment. Check the reason, notice and dates you entered.',
    },
    taxFollows: {
      finalMonth: "This tax only follows from the difference in the last month's pay.",
      thirteenth: 'This tax only follows from the difference in the 13th salary.',
      otherLines:
        "This tax is right once the document's other lines are counted, such as bonuses, absences or alimony.",
      sum: "Together, the tax on the month and on the 13th salary are right for the document's amounts.",
    },
    taxTableOutdated: 'The table may have changed since this version of the app.',
    taxOnBase: 'On the {{base}} in the document, the calculation gives {{tax}}.',
    taxAdvice: {
      inss: 'Ask which base was used: vacation and notice paid on termination carry no INSS.',
      incomeTax:
        'Check the dependents, and whether another payment in the same month was added to the base.',
    },
    noticeNotDeducted:
      'The employer did not deduct the notice, and may waive it. That is in your favor.',
    noticeDeduction_one: 'The calculation deducts 1 day not served. The limit is 30 days.',
    noticeDeduction_other:
      'The calculation deducts {{count}} days not served. The limit is 30 days.',
    earlyEndLiability:
      'The employer may only charge a loss that it can prove, up to {{cap}}. Ask for that proof.',
    extraDeduction: {
      absence:
        "Compare it with your time sheet. An unjustified absence costs the day, and may cost that week's rest day.",
      alimony: 'You entered no alimony. Compare it with the court order or agreement.',
      thirteenthAdvance: 'Check that you received this advance on the 13th salary this year.',
      salaryAdvance: 'Check in your bank statement that you received this advance.',
      payrollLoan: 'Compare it with the loan contract and the outstanding balance.',
      noticeDeduction:
        'Notice is only deducted from someone who resigns and does not serve it. Ask for the reason.',
      other: 'If you do not recognize this deduction, ask the employer for its authorization.',
    },
    deductionAbsent:
      'You entered this deduction, and the document does not have it. See whether it was settled.',
    deductionDiffers:
      'The amount differs from what you entered. Ask for the details of the deduction.',
  },
};
