import { randomUUID } from 'expo-crypto';

import { useServices } from '../contexts/AppContext';
import { calculateBreakdown, type CalcInput } from '../engine';
import { explainBreakdown, type Calculation } from '../explanation';
import { useLanguage } from './useLanguage';

/** Returns the function that calculates a valid input and explains it in the user's language. */
export function useCalculate(): (input: CalcInput) => Calculation {
  const { getCurrentDate } = useServices();
  const language = useLanguage();
  return (input) => {
    const breakdown = calculateBreakdown(input);
    const computedAt = getCurrentDate().toISOString();
    const result = explainBreakdown(breakdown, { input, language, computedAt });
    return { id: randomUUID(), input, breakdown, result };
  };
}
