import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { FormValues, MoneyFieldName } from '../../forms/formValues';
import { normalizeMoneyText } from '../../forms/moneyText';
import { useMoneyMask } from '../../hooks/useMoneyMask';
import { TextField, type FieldProps } from './TextField';

export function MoneyField(props: FieldProps<MoneyFieldName>): ReactElement {
  const text = useWatch<FormValues, MoneyFieldName>({ name: props.name });
  const maskText = useMoneyMask(text);
  return (
    <TextField
      {...props}
      placeholder="R$ 0,00"
      maskText={maskText}
      normalizeText={normalizeMoneyText}
    />
  );
}
