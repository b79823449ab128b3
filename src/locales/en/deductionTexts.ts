import type { deductionTexts as portuguese } from '../pt-BR/deductionTexts';
import type { Translation } from '../translation';

export const deductionTexts: Translation<typeof portuguese> = {
  table: '{{year}} table',
  alreadyWithheld: 'Less what was already withheld',
  cap: {
    step: 'Limited to what is left',
    remainder: '{{earnings}} due to you − {{deductions}} earlier deductions',
    rationale: 'The deduction would be {{amount}}, but termination pay cannot be negative.',
  },
  inss: {
    shortLabel: 'INSS',
    base: 'Base',
    bracket: 'Bracket {{number}}',
    total: 'Rounded total',
    segment: 'Part charged {{rate}}',
    rationale:
      'Your social security contribution. Each bracket of the amount is charged its own rate.',
    ceiling: 'Nothing is charged above the ceiling of {{amount}}.',
    termination:
      'Notice paid in lieu, vacation paid on termination and the FGTS fine carry no INSS.',
    truncation:
      'The employer’s figure can be up to 2 centavos lower, because eSocial truncates each bracket.',
  },
  incomeTax: {
    exempt: 'Exempt',
    income: 'Income',
    itemized: 'Itemized deductions',
    simplified: 'Simplified discount',
    inssOnly: 'Itemized deductions (INSS only)',
    alimonyTerm: '{{amount}} alimony',
    base: 'Base, with the larger of the two',
    zeroBase: 'Base (the deduction covers all the income)',
    exemptBracket: 'Exempt bracket',
    tableTax: 'Tax by the table',
    limitedReduction: 'Reduction, limited to the tax',
    taxDue: 'Tax',
    waived: 'Tax of up to {{limit}} is not withheld',
    itemizedRationale:
      'There are two ways to lower taxable income, and the better one for you applies. Here it is the itemized deductions: INSS, dependents and alimony.',
    simplifiedRationale:
      'There are two ways to lower taxable income, and the better one for you applies. Here it is the simplified discount, a fixed amount.',
    reductionRationale: 'The law then reduces the tax according to your income before deductions.',
    termination:
      'Notice paid in lieu, vacation paid on termination and the FGTS fine are not taxed.',
    reduction: 'Reduction for income up to {{limit}}',
  },
  possibleBonusTax: {
    caption: 'Not deducted from the total',
    third: 'Third within the sold days',
    difference: 'Extra tax',
    rationale:
      'Receita Federal holds that the third on sold days is taxable. If your employer follows that view, you get this much less.',
  },
  entered: {
    alimony:
      'Alimony set by a court or a notary is deducted and passed on. It lowers the income tax base.',
    thirteenthAdvance:
      'The part of the 13th salary that you got in advance this year is deducted on termination.',
    salaryAdvance:
      'The advance that you already got in the last month is deducted, so that it is not paid twice.',
    payrollLoan:
      'What the employer deducts to pass on to the bank. Check the amount in your loan contract.',
    otherDeductions:
      'Deductions such as transport vouchers and health insurance. The employer may deduct only what the law, a collective agreement or you allowed.',
  },
  noticeDeduction: {
    rationale:
      'A worker who resigns owes 30 days of notice. The employer may deduct the days you did not serve, but may also waive them: it is worth asking.',
  },
  thirteenthApart: 'The 13th salary is taxed apart from the salary.',
  inssTerm: '{{amount}} INSS',
};
