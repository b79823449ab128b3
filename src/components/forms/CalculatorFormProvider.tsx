import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useStores } from '../../contexts/AppContext';
import type { CalculatorType, PartialCalcInput } from '../../engine';
import { createDefaultValues, type FormValues } from '../../forms/formValues';
import { createPrefilledValues } from '../../forms/prefillValues';
import { useCurrentDate } from '../../hooks/useCurrentDate';

interface CalculatorFormProviderProps {
  type: CalculatorType;
  prefill: PartialCalcInput | undefined;
  children: ReactNode;
}

/** A form that starts from `prefill`, else from its last values, and keeps every change. */
export function CalculatorFormProvider({
  type,
  prefill,
  children,
}: CalculatorFormProviderProps): ReactElement {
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

  return <FormProvider {...form}>{children}</FormProvider>;
}
