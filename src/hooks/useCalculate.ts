import { randomUUID } from 'expo-crypto';
import { useCallback, useRef } from 'react';

import { useServices } from '../contexts/AppContext';
import { calculateBreakdown, type CalcInput } from '../engine';
import { explainBreakdown, type Calculation } from '../explanation';
import { useLanguage } from './useLanguage';

type Outcome = Pick<Calculation, 'breakdown' | 'result'>;

/**
 * Returns the function that calculates a valid input and explains it in the user's language.
 * Repeating the last input reuses its outcome, under a new id and time.
 */
export function useCalculate(): (input: CalcInput) => Calculation {
  const { getCurrentDate } = useServices();
  const language = useLanguage();
  const lastOutcomeRef = useRef<Outcome & { key: string }>(null);

  return useCallback(
    (input) => {
      const computedAt = getCurrentDate().toISOString();
      const key = JSON.stringify([language, input]);
      if (lastOutcomeRef.current?.key !== key) {
        const breakdown = calculateBreakdown(input);
        const result = explainBreakdown(breakdown, { input, language, computedAt });
        lastOutcomeRef.current = { key, breakdown, result };
      }
      const { breakdown, result } = lastOutcomeRef.current;
      return { id: randomUUID(), input, breakdown, result: { ...result, computedAt } };
    },
    [getCurrentDate, language],
  );
}
