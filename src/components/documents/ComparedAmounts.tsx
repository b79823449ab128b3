import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import type { DocLine } from '../../documents';
import type { DecimalString } from '../../engine';
import { formatDifference, formatMoney } from '../../explanation';
import { AppText } from '../layouts/AppText';

interface ComparedAmountsProps {
  line: DocLine;
  differenceColor: keyof Palette;
}

/** The calculation's amount, the document's and their difference. They wrap when they do not fit. */
export function ComparedAmounts({ line, differenceColor }: ComparedAmountsProps): ReactElement {
  const { t } = useTranslation('documentCheck');

  function renderAmount(label: string, amount: DecimalString | null): ReactElement {
    const text = amount === null ? undefined : formatMoney(amount);
    return (
      <View
        accessible
        aria-label={`${label}: ${text ?? t('comparison.absent')}`}
        style={styles.column}
      >
        <AppText variant="bodySmall" color="secondaryText">
          {label}
        </AppText>
        <AppText>{text ?? '—'}</AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {renderAmount(t('comparison.app'), line.appValue)}
      {renderAmount(t('comparison.document'), line.value)}
      <View accessible style={[styles.column, styles.difference]}>
        <AppText variant="bodySmall" color="secondaryText">
          {t('comparison.difference')}
        </AppText>
        <AppText variant="titleSmall" color={differenceColor}>
          {formatDifference(line.difference)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: SPACING.xs },
  column: { flexGrow: 1, minWidth: '31%' },
  difference: { alignItems: 'flex-end' },
});
