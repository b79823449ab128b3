import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useStores } from '../contexts/AppContext';
import type { CalculatorType, PartialCalcInput } from '../engine';
import { createDefaultValues, type FormValues } from '../forms/formValues';
import { createPrefilledValues } from '../forms/prefillValues';
import { useCurrentDate } from './useCurrentDate';

/** A form that starts from `prefill`, else from its last values, and keeps every change. */
export function useCalculatorForm(
  type: CalculatorType,
  prefill: PartialCalcInput | undefined,
): UseFormReturn<FormValues> {
  const { drafts } = useStores();
  const currentDate = useCurrentDate();
  const [defaultValues] = useState(() =>
    prefill
      ? createPrefilledValues(prefill, currentDate)
      : (drafts.getState().drafts[type] ?? createDefaultValues(type, currentDate)),
  );
  const form = useForm<FormValues>({ defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.getState().saveDraft(values),
      }),
    [form, drafts],
  );

  return form;
}
