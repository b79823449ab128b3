import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChoiceFieldName, FormValues } from '../../forms/formValues';
import type { Choice } from '../modals/ChoiceDialog';
import { SegmentedControl } from './SegmentedControl';

interface SegmentedFieldProps<Name extends ChoiceFieldName> {
  name: Name;
  choices: Choice<FormValues[Name]>[];
  hint?: string;
}

export function SegmentedField<Name extends ChoiceFieldName>({
  name,
  choices,
  hint,
}: SegmentedFieldProps<Name>): ReactElement {
  const { t } = useTranslation('forms');
  const fieldName: ChoiceFieldName = name;
  const { field } = useController<FormValues, ChoiceFieldName>({ name });
  return (
    <SegmentedControl<FormValues[ChoiceFieldName]>
      label={t(`labels.${fieldName}`)}
      choices={choices}
      selectedValue={field.value}
      onSelect={field.onChange}
      hint={hint}
    />
  );
}
