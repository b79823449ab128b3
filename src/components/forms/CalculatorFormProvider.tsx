import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useServices, useStores } from '../../contexts/AppContext';
import { FormErrorsContext } from '../../contexts/FormErrorsContext';
import type { CalculatorType, PartialCalcInput } from '../../engine';
import { createDefaultValues, type FormValues } from '../../forms/formValues';
import { createPrefilledValues } from '../../forms/prefillValues';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { createFormErrorsStore } from '../../stores/formErrorsStore';

interface CalculatorFormProviderProps {
  type: CalculatorType;
  prefill: PartialCalcInput | undefined;
  children: ReactNode;
}

/** A form that starts from `prefill`, else from its last values. It keeps and validates each change. */
export function CalculatorFormProvider({
  type,
  prefill,
  children,
}: CalculatorFormProviderProps): ReactElement {
  const { drafts } = useStores();
  const { getCurrentDate } = useServices();
  const currentDate = useCurrentDate();
  const [defaultValues] = useState(() =>
    prefill
      ? createPrefilledValues(prefill, currentDate)
      : (drafts.getState().drafts[type] ?? createDefaultValues(type, currentDate)),
  );
  const form = useForm<FormValues>({ defaultValues });
  const [errorsStore] = useState(() => createFormErrorsStore(defaultValues, getCurrentDate));

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          drafts.getState().saveDraft(values);
          errorsStore.getState().validate(values);
        },
      }),
    [form, drafts, errorsStore],
  );

  return (
    <FormProvider {...form}>
      <FormErrorsContext value={errorsStore}>{children}</FormErrorsContext>
    </FormProvider>
  );
}
