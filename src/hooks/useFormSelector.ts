import { useWatch } from 'react-hook-form';

import type { FormValues } from '../forms/formValues';

/** Derives a plain value from the enclosing form. The caller renders only when that value changes. */
export function useFormSelector<Value>(select: (values: FormValues) => Value): Value {
  return useWatch<FormValues, FormValues, Value>({ compute: select });
}
