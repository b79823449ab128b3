import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { INTEGER_RANGES, REASON_RULES } from '../../engine';
import type { Calculation } from '../../explanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from '../layouts/ActionButton';

/** Opens the unemployment form prefilled from a termination whose reason gives the insurance. */
export function UnemploymentButton({
  calculation: { input, breakdown },
}: {
  calculation: Calculation;
}): ReactElement | null {
  const { t } = useTranslation('result');
  const navigation = useAppNavigation();
  if (input.type !== 'termination' || breakdown.type !== 'termination') return null;
  const { effectiveReason, remuneration, serviceMonths } = breakdown.facts;
  if (!REASON_RULES[effectiveReason].hasUnemploymentInsurance) return null;

  const prefill = {
    type: 'unemployment' as const,
    reason: effectiveReason,
    referenceDate: input.endDate,
    last3Salaries: [remuneration.total, remuneration.total, remuneration.total],
    monthsWorkedLast36: Math.min(serviceMonths, INTEGER_RANGES.monthsWorkedLast36.maximum),
  };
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
