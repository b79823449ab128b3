import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { FormValues, CheckboxFieldName } from '../../forms/formValues';
import { AppIcon } from '../layouts/AppIcon';
import { FieldRow } from './FieldRow';

/** A yes or no answer. The whole row is the control, and its hint says when to answer yes. */
export function CheckboxField({ name }: { name: CheckboxFieldName }): ReactElement {
  const { t } = useTranslation('forms');
  const { field } = useController<FormValues, CheckboxFieldName>({ name });
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
    >
      <View>
        <FieldRow label={t(`labels.${name}`)} hint={t(`hints.${name}`)}>
          {field.value ? (
            <AppIcon name="checkbox-marked" color="primary" size={28} />
          ) : (
            <AppIcon name="checkbox-blank-outline" size={28} />
          )}
        </FieldRow>
      </View>
    </TouchableRipple>
  );
}
