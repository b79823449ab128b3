import type { nextSteps as portuguese } from '../pt-BR/nextSteps';
import type { Translation } from '../translation';

export const nextSteps: Translation<typeof portuguese> = {
  until: 'By {{date}}',
  payment:
    'Deadline for the employer to pay and hand over the documents. If it is late, it owes you a fine of {{fine}}.',
  latePayment:
    'The payment date that you entered is past this deadline. Unless you caused the delay, the employer owes a fine of {{fine}}.',
  fgts: {
    title: 'FGTS',
    available:
      'You may withdraw up to {{amount}}. Request it in the FGTS app once it shows the amount as released.',
    birthday:
      'With the birthday withdrawal, you get only the fine: up to {{amount}}. Request it in the FGTS app.',
    unknownAmount:
      'You may withdraw what the employer deposited. See the amount and request it in the FGTS app.',
    unavailable:
      'In your case there is no withdrawal now. The balance stays yours and keeps earning interest.',
  },
  unemployment: {
    title: 'Unemployment insurance',
    newJob: 'Because you already have a new job, you cannot receive it.',
    window:
      'You may be eligible. Request it from {{start}} to {{end}}, in the Carteira de Trabalho Digital app. If you cannot, go to a Sine office.',
  },
  documents: {
    title: 'What to bring',
    description:
      'To talk to HR, a union or a lawyer: this calculation, the termination document, the notice letter, your last payslips, your work card and your FGTS statement.',
  },
  claim:
    'Two-year deadline to claim in the labor court. A claim reaches back only five years from its filing, so do not leave it to the end.',
};
