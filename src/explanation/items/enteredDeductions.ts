import type { ItemOf } from '../../engine';
import type { Translator } from '../translator';
import type { ItemText } from './itemText';
import { writeEnteredStep } from './steps';

type EnteredDeductionId =
  'alimony' | 'thirteenthAdvance' | 'salaryAdvance' | 'payrollLoan' | 'otherDeductions';

export function explainEnteredDeduction(
  { id, amount }: ItemOf<EnteredDeductionId>,
  t: Translator,
): ItemText {
  return {
    caption: t.earningTexts('entered'),
    steps: [writeEnteredStep(amount, t)],
    sentences: [t.deductionTexts(`entered.${id}`)],
  };
}
