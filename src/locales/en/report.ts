import type { report as portuguese } from '../pt-BR/report';
import type { Translation } from '../translation';

export const report: Translation<typeof portuguese> = {
  action: 'PDF report',
  shortAction: 'PDF',
  failed: 'The PDF could not be made. Your result is still here; try again.',
  title: 'Calculation report',
  fileNames: {
    termination: 'termination',
    unemployment: 'unemployment-insurance',
    net: 'net-salary',
    vacation: 'vacation',
    thirteenth: '13th-salary',
    overtime: 'overtime',
  },
  computedAt: 'Calculated on',
  issuedAt: 'Issued on',
  inputs: 'Inputs',
  warning: 'Warning',
  statement: {
    title: 'Statement',
    item: 'Item',
    earning: 'Earnings',
    totals: 'Totals',
  },
  details: {
    title: 'The arithmetic and the law of each item',
    kinds: {
      earning: 'earning',
      deduction: 'deduction',
      info: 'for information, not in the totals',
    },
  },
  legalBasis: 'Legal basis',
  comparison: {
    title: 'Check of the employer’s document',
    appValue: 'Calculation',
    value: 'Document',
    difference: 'Difference',
    status: 'Status',
    note: 'What to check',
  },
  nextSteps: 'Deadlines and next steps',
  notes: 'Notes',
  sources: 'Official sources',
};
