import type { result as portuguese } from '../pt-BR/result';
import type { Translation } from '../translation';

export const result: Translation<typeof portuguese> = {
  edit: 'Change the inputs',
  gross: 'Gross total',
  sections: { earning: 'You receive', deduction: 'Deductions' },
  opensOfficialPage: 'Opens the official page in the browser',
  inputs: 'Inputs used',
  nextSteps: 'What now?',
  calculateUnemployment: 'Calculate installments',
  termination: {
    title: 'Your termination',
    total: 'Estimated net total',
    infoSection: 'FGTS and other rights',
  },
  unemployment: {
    title: 'Your insurance',
    total: 'Estimated total',
    infoSection: 'How we got there',
  },
  net: { title: 'Your salary', total: 'Estimated net salary', infoSection: 'Good to know' },
  vacation: { title: 'Your vacation', total: 'Estimated net total', infoSection: 'Good to know' },
  thirteenth: { title: 'Your 13th', total: 'Estimated net total', infoSection: 'The installments' },
  overtime: {
    title: 'Your overtime',
    total: 'Estimated total, before tax',
    infoSection: 'Good to know',
  },
};
