import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../contexts/AppContext';
import {
  compareDocument,
  findAdoptableAmounts,
  isTerminationCalculation,
  type AdoptedAmounts,
  type DocumentCheck,
  type Reading,
  type TerminationCalculation,
} from '../documents';
import { useCalculate } from './useCalculate';
import { useLanguage } from './useLanguage';

interface DocumentCheckState {
  calculation: TerminationCalculation;
  check: DocumentCheck;
  adoptableAmounts: AdoptedAmounts;
  toggleAcknowledged: (lineId: string) => void;
  /** Replaces the calculation with one that has `adoptableAmounts`. */
  recalculate: () => void;
}

export function useDocumentCheck(
  initialCalculation: TerminationCalculation,
  { source, document }: Reading,
): DocumentCheckState {
  const { getCurrentDate } = useServices();
  const language = useLanguage();
  const calculate = useCalculate();
  const [calculation, setCalculation] = useState(initialCalculation);
  const [acknowledgedIds, setAcknowledgedIds] = useState<string[]>([]);
  const [identity] = useState(() => ({
    id: randomUUID(),
    createdAt: getCurrentDate().toISOString(),
  }));
  const { input, breakdown } = calculation;
  const comparison = compareDocument({ input, breakdown, document, acknowledgedIds, language });
  const adoptableAmounts = findAdoptableAmounts(input, comparison.lines);
  return {
    calculation,
    check: { ...comparison, ...identity, source, savedCalcId: null },
    adoptableAmounts,
    toggleAcknowledged: (lineId) =>
      setAcknowledgedIds((ids) =>
        ids.includes(lineId) ? ids.filter((id) => id !== lineId) : [...ids, lineId],
      ),
    recalculate() {
      const nextCalculation = calculate({ ...input, ...adoptableAmounts });
      if (isTerminationCalculation(nextCalculation)) setCalculation(nextCalculation);
    },
  };
}
