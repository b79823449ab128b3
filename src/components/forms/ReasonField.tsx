import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TERMINATION_REASONS } from '../../engine';
import type { FormValues } from '../../forms/formValues';
import { SelectInput } from './SelectInput';

export function ReasonField(): ReactElement {
  const { t } = useTranslation('forms');
  const { field } = useController<FormValues, 'reason'>({ name: 'reason' });
  return (
    <SelectInput
      label={t('labels.reason')}
      text={t(`reasons.${field.value}.label`)}
      choices={TERMINATION_REASONS.map((value) => ({
        value,
        label: t(`reasons.${value}.label`),
        description: t(`reasons.${value}.description`),
      }))}
      selectedValue={field.value}
      onSelect={field.onChange}
    />
  );
}
