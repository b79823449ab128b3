import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import type { DecimalString, WayToLeave } from '../../engine';
import { formatMoney } from '../../explanation';
import { StackedBar } from '../charts/StackedBar';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { LabeledAmount } from '../layouts/LabeledAmount';
import { Tag } from '../layouts/Tag';

interface WayToLeaveCardProps {
  way: WayToLeave;
  /** The largest total of the three ways, which fills the width of the bar. */
  largestTotal: DecimalString;
  onPress: () => void;
}

export function WayToLeaveCard({ way, largestTotal, onPress }: WayToLeaveCardProps): ReactElement {
  const { t } = useTranslation('planning', { keyPrefix: 'ways' });
  const { reason, input, unemploymentInstallmentCount: count } = way;
  const isNoticeUnserved = reason === 'resignation' && input.noticeMode !== 'worked';
  const segments = [
    { label: t('employerPayment'), amount: way.employerPayment },
    { label: t('fgtsWithdrawal'), amount: way.fgtsWithdrawal },
    {
      label: count > 0 ? t('unemploymentInstallments', { count }) : t('unemploymentBenefit'),
      amount: way.unemploymentBenefit,
    },
  ];
  const textEquivalent = segments
    .map(({ label, amount }) => `${label}: ${formatMoney(amount)}`)
    .join('; ');
  return (
    <FlatCard>
      <TouchableRipple role="button" accessibilityHint={t('openResult')} onPress={onPress}>
        <View style={styles.content}>
          {way.isEntered && <Tag icon="check" label={t('entered')} />}
          <View style={styles.header}>
            <LabeledAmount
              label={
                <>
                  <AppText variant="titleMedium">{t(`names.${reason}`)}</AppText>
                  <AppText variant="bodySmall" color="secondaryText">
                    {t(`notice.${isNoticeUnserved ? 'unserved' : input.noticeMode}`)}
                  </AppText>
                </>
              }
              amount={
                <AppText variant="titleMedium" color="primary" maxFontSizeMultiplier={1.5}>
                  {formatMoney(way.total)}
                </AppText>
              }
            />
            <AppIcon name="chevron-right" />
          </View>
          <StackedBar
            segments={segments}
            textEquivalent={textEquivalent}
            fullAmount={largestTotal}
          />
        </View>
      </TouchableRipple>
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
});
