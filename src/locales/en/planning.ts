import type { planning as portuguese } from '../pt-BR/planning';
import type { Translation } from '../translation';

export const planning: Translation<typeof portuguese> = {
  ways: {
    entryTitle: 'Offered an agreement?',
    entryDescription: 'Compare dismissal, agreement and resignation',
    title: 'Ways to leave',
    overline: 'Agreement instead of dismissal',
    loss: '{{amount}} less',
    lossDescription:
      "adding the employer's payment, the FGTS withdrawal and unemployment insurance",
    names: {
      withoutCause: 'Dismissal without cause',
      agreement: 'Agreement',
      resignation: 'Resignation',
    },
    entered: 'Your calculation',
    employerPayment: 'The employer pays',
    fgtsWithdrawal: 'FGTS withdrawal',
    unemploymentBenefit: 'Unemployment insurance',
    unemploymentInstallments: 'Unemployment insurance ({{count}} installments)',
    notice: {
      worked: 'With notice worked',
      indemnified: 'With notice paid in lieu',
      waived: 'With notice waived',
      unserved: 'Without serving the notice',
    },
    openResult: 'Opens the full calculation',
    assumptions:
      'All three use the same contract and last day. Unemployment insurance assumes a first request, counts only this job, and stops if you are hired. FGTS that you cannot withdraw is still yours, kept in the account.',
  },
  gains: {
    title: 'Dates that change the amount',
    description:
      'Leaving later, you gain this besides the salary for the extra days. Amounts are before tax.',
    date_one: '{{date}}, 1 day later',
    date_other: '{{date}}, {{count}} days later',
    cumulative: 'All dates so far: {{amount}}',
    types: {
      noticeDays: '3 more days of notice',
      thirteenthMonth: '1/12 more of the 13th',
      vacationMonth: '1/12 more vacation, with its 1/3',
      vacationPeriod: 'One more vacation period, with its 1/3',
      overdueVacation: 'Untaken vacation becomes due in double, with its 1/3',
    },
  },
};
