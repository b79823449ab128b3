import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { INTEGER_RANGES } from '../../engine';
import type { CountFieldName, FormValues } from '../../forms/formValues';
import { useFieldError } from '../../hooks/useFieldError';
import { AppIconButton } from '../layouts/AppIconButton';
import { AppText } from '../layouts/AppText';
import { FieldRow } from './FieldRow';

interface CountFieldProps {
  name: CountFieldName;
  hint?: string;
  /** Defaults to the engine's limit. */
  maximum?: number;
}

/** A small count with minus and plus buttons. */
export function CountField({
  name,
  hint,
  maximum = INTEGER_RANGES[name].maximum,
}: CountFieldProps): ReactElement {
  const { t } = useTranslation('forms');
  const { field } = useController<FormValues, CountFieldName>({ name });
  const error = useFieldError(name);
  const label = t(`labels.${name}`);

  function changeCount(count: number): void {
    field.onChange(count);
    // The screen reader's focus stays on the button.
    AccessibilityInfo.announceForAccessibility(String(count));
  }

  return (
    <FieldRow label={label} hint={hint} error={error}>
      <View style={styles.stepper}>
        <AppIconButton
          icon="minus-circle-outline"
          label={t('decrease', { label })}
          color="primary"
          size={28}
          isDisabled={field.value <= INTEGER_RANGES[name].minimum}
          onPress={() => changeCount(field.value - 1)}
        />
        <AppText variant="titleMedium" style={styles.count}>
          {field.value}
        </AppText>
        <AppIconButton
          icon="plus-circle-outline"
          label={t('increase', { label })}
          color="primary"
          size={28}
          isDisabled={field.value >= maximum}
          onPress={() => changeCount(field.value + 1)}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  count: { minWidth: SPACING.xl, textAlign: 'center' },
});
