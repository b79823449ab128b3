import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { CalcInput } from '../../engine';
import type { FieldName, FormValues } from '../../forms/formValues';
import { readInput } from '../../forms/readInput';
import { useErrorSelector } from '../../hooks/useFormSelector';
import { ActionBar } from '../layouts/ActionBar';
import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';

/** "Calcular", which stays disabled until the form is valid and says what it is waiting for. */
export function CalculateBar({ onSubmit }: { onSubmit: (input: CalcInput) => void }): ReactElement {
  const { t } = useTranslation('forms');
  const { getValues } = useFormContext<FormValues>();
  const blockers = useErrorSelector((errors) =>
    errors.map(({ field, code }) => ({ name: field as FieldName, isBlank: code === 'required' })),
  );
  const fields = blockers.map(({ name }) => t(`labels.${name}`)).join(', ');
  const isOnlyBlank = blockers.every(({ isBlank }) => isBlank);

  function submitForm(): void {
    Keyboard.dismiss();
    // The button is enabled only while validateInput accepts this input.
    onSubmit(readInput(getValues()) as CalcInput);
  }

  return (
    <ActionBar>
      {blockers.length > 0 && (
        <AppText
          variant="bodySmall"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.blockers}
        >
          {isOnlyBlank ? t('missingFields', { fields }) : t('invalidFields', { fields })}
        </AppText>
      )}
      <ActionButton label={t('calculate')} isDisabled={blockers.length > 0} onPress={submitForm} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  blockers: { textAlign: 'center' },
});
