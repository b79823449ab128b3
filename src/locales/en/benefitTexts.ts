import type { benefitTexts as portuguese } from '../pt-BR/benefitTexts';
import type { Translation } from '../translation';

export const benefitTexts: Translation<typeof portuguese> = {
  percentOf: '{{percent}} of {{amount}}',
  fgtsFine: {
    caption: '{{percent}} of the balance',
    estimatedCaption: '{{percent}} of the estimated balance',
    rationale:
      'The employer pays {{percent}} of all it deposited in your FGTS in this job, even if you have withdrawn some. It goes to your FGTS account and is not on the termination document.',
  },
  fgtsEstimate: {
    rationale:
      'You left the balance blank, so we estimated the monthly deposits from today’s pay. The right figure is the “valor para fins rescisórios” in the FGTS app.',
  },
  fgtsDeposit: {
    caption: 'Goes to your FGTS account',
    rationale:
      'The employer also deposits FGTS on the last salary, the notice and the 13th salary not yet advanced. It does not come out of your pay and is not in the total.',
    estimated:
      'The last salary is left out here because its deposit counts as part of the balance.',
  },
  fgtsFineOnDeposit: {
    rationale:
      'The fine also applies to the deposit made on termination. It goes to your FGTS account and is not in the total.',
  },
  fgtsWithdrawal: {
    caption: 'Up to this, fine included',
    captionWithoutFine: 'Up to this amount',
    rationale:
      'You may withdraw {{percent}} of the account: the balance, the termination deposit and any fine. If you withdrew some before, you will get less.',
    birthdayShare: 'Under an agreement, you withdraw {{percent}} of the fine.',
    birthdayRationale:
      'Because you chose the birthday withdrawal, only the fine is released now. The rest stays in the account.',
  },
  eligibility: {
    eligible: 'May be eligible',
    ineligible: 'Not eligible',
    monthsCaption: 'Too few months worked',
    monthsStep: 'Worked {{worked}}, and the minimum is {{required}}',
    monthsRationale:
      'For request number {{number}}, the law requires at least {{required}} of registered work. Earlier jobs can count too.',
    reasons: {
      withoutCause:
        'A worker dismissed without cause may request it, given the required months of work.',
      indirectDismissal:
        'Once a court confirms the indirect dismissal, you may request it, given the required months of work.',
      fixedTermEarlyByEmployer:
        'When the employer ends a fixed term early, you may request it, given the required months of work.',
      agreement: 'Leaving by mutual agreement gives no unemployment insurance.',
      resignation: 'A worker who resigns gets no unemployment insurance.',
      justCause: 'Dismissal for just cause gives no unemployment insurance.',
      probationEnd: 'Probation that ends on the agreed date gives no unemployment insurance.',
      fixedTermEnd: 'A contract that ends on the agreed date gives no unemployment insurance.',
      fixedTermEarlyByEmployee:
        'A worker who chooses to leave a fixed term early gets no unemployment insurance.',
    },
  },
  averageSalary: {
    rationale:
      'The installment is based on the average of your last salaries before the dismissal, at most three.',
  },
  installmentAmount: {
    caption: 'Per month',
    minimumWage: 'Floor of one minimum wage',
    ceiling: 'Ceiling of the table',
    rationale:
      'The installment depends on the bracket of your average. It is never below the minimum wage or above the table’s ceiling.',
  },
  unemploymentBenefit: {
    caption: '{{installments}} of {{amount}}',
    rationale:
      'There are 3 installments for under 12 months of work, 4 for 12 to 23 months and 5 from 24. You entered {{months}}.',
  },
};
