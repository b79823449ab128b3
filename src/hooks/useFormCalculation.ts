import { useCallback, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

import { useFormErrors } from '../contexts/FormErrorsContext';
import type { CalcInput } from '../engine';
import type { Calculation } from '../explanation';
import type { FormValues } from '../forms/formValues';
import { readInput } from '../forms/readInput';
import { useCalculate } from './useCalculate';

const TYPING_PAUSE_MS = 300;

/**
 * Returns the function that calculates the enclosing form, which must be valid. It also runs
 * whenever typing pauses on a valid form, so that "Calcular" finds the outcome ready.
 */
export function useFormCalculation(): () => Calculation {
  const { getValues, subscribe } = useFormContext<FormValues>();
  const isValid = useFormErrors((errors) => errors.length === 0);
  const calculate = useCalculate();
  const calculateForm = useCallback(
    () => calculate(readInput(getValues()) as CalcInput),
    [calculate, getValues],
  );

  useEffect(() => {
    if (!isValid) return;
    let timer = setTimeout(calculateForm, TYPING_PAUSE_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: () => {
        clearTimeout(timer);
        timer = setTimeout(calculateForm, TYPING_PAUSE_MS);
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isValid, subscribe, calculateForm]);

  return calculateForm;
}
