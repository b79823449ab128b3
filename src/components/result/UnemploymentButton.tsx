import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import type { TerminationCalculation } from '../../documents';
import { createUnemploymentInput, REASON_RULES } from '../../engine';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from '../layouts/ActionButton';

/** Opens the unemployment form prefilled from a termination whose reason gives the insurance. */
export function UnemploymentButton({
  calculation: { input, breakdown },
}: {
  calculation: TerminationCalculation;
}): ReactElement | null {
  const { t } = useTranslation('result');
  const navigation = useAppNavigation();
  if (!REASON_RULES[breakdown.facts.effectiveReason].hasUnemploymentInsurance) return null;

  const prefill = createUnemploymentInput(input.endDate, breakdown);
  return (
    <ActionButton
      mode="outlined"
      icon="umbrella-outline"
      label={t('calculateUnemployment')}
      onPress={() => navigation.navigate('Calculator', { type: 'unemployment', prefill })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
