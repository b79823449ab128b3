import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { findUpcomingGains, type GainDate, type TerminationInput } from '../../engine';
import { formatDate, formatEarning, formatMoney } from '../../explanation';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { AppText } from '../layouts/AppText';
import { LabeledAmount } from '../layouts/LabeledAmount';
import { SectionTitle } from '../layouts/SectionTitle';
import { RowList } from '../lists/RowList';

function GainDateRow({ gainDate }: { gainDate: GainDate }): ReactElement {
  const { t } = useTranslation('planning', { keyPrefix: 'gains' });
  const { date, daysAfterEndDate, gains, amount, cumulativeAmount } = gainDate;
  return (
    <View accessible style={styles.row}>
      <AppText variant="titleMedium">
        {t('date', { date: formatDate(date), count: daysAfterEndDate })}
      </AppText>
      {gains.map((gain) => (
        <LabeledAmount
          key={gain.type}
          label={<AppText>{t(`types.${gain.type}`)}</AppText>}
          amount={
            <AppText variant="titleSmall" color="success">
              {formatEarning(gain.amount)}
            </AppText>
          }
        />
      ))}
      {cumulativeAmount !== amount && (
        <AppText variant="bodySmall" color="secondaryText">
          {t('cumulative', { amount: formatMoney(cumulativeAmount) })}
        </AppText>
      )}
    </View>
  );
}

/** The later end dates that would earn more. It renders nothing when there are none. */
export function UpcomingGains({ input }: { input: TerminationInput }): ReactElement | null {
  const { t } = useTranslation('planning', { keyPrefix: 'gains' });
  const currentDate = useCurrentDate();
  const gainDates = useMemo(() => findUpcomingGains(input, currentDate), [input, currentDate]);
  if (gainDates.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('title')}</SectionTitle>
      <RowList>
        <AppText color="secondaryText" style={styles.row}>
          {t('description')}
        </AppText>
        {gainDates.map((gainDate) => (
          <GainDateRow key={gainDate.date} gainDate={gainDate} />
        ))}
      </RowList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
