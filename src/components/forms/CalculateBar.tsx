import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useFormErrors } from '../../contexts/FormErrorsContext';
import type { Calculation } from '../../explanation';
import type { FieldName } from '../../forms/formValues';
import { useFormCalculation } from '../../hooks/useFormCalculation';
import { ActionBar } from '../layouts/ActionBar';
import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';

/** "Calcular", which stays disabled until the form is valid and says what it is waiting for. */
export function CalculateBar({
  onSubmit,
}: {
  onSubmit: (calculation: Calculation) => void;
}): ReactElement {
  const { t } = useTranslation('forms');
  const calculateForm = useFormCalculation();
  const fields = useFormErrors((errors) =>
    errors.map(({ field }) => t(`labels.${field as FieldName}`)).join(', '),
  );
  const isOnlyBlank = useFormErrors((errors) => errors.every(({ code }) => code === 'required'));
  const isBlocked = fields !== '';

  function submitForm(): void {
    Keyboard.dismiss();
    onSubmit(calculateForm());
  }

  return (
    <ActionBar>
      {isBlocked && (
        <AppText
          variant="bodySmall"
          color="secondaryText"
          maxFontSizeMultiplier={1.3}
          style={styles.blockers}
        >
          {isOnlyBlank ? t('missingFields', { fields }) : t('invalidFields', { fields })}
        </AppText>
      )}
      <ActionButton label={t('calculate')} isDisabled={isBlocked} onPress={submitForm} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  blockers: { textAlign: 'center' },
});
