import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Palette } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import type { DocLine } from '../../documents';
import { formatDifference, formatMoney } from '../../explanation';
import { AppText } from '../layouts/AppText';

/** The average width of a character of an amount, at the default text size. */
const CHARACTER_WIDTH = 7.1;
/** The margins of the screen and the padding of the card. */
const HORIZONTAL_INSET = 4 * SPACING.lg;

interface ComparedAmountsProps {
  line: DocLine;
  differenceColor: keyof Palette;
}

/** The calculation's amount, the document's and their difference: three columns, or three rows. */
export function ComparedAmounts({ line, differenceColor }: ComparedAmountsProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { width, fontScale } = useWindowDimensions();
  const amounts = [
    { label: t('comparison.app'), text: line.appValue && formatMoney(line.appValue) },
    { label: t('comparison.document'), text: line.value && formatMoney(line.value) },
    {
      label: t('comparison.difference'),
      text: formatDifference(line.difference),
      isDifference: true,
    },
  ];
  const characterCount = Math.max(
    ...amounts.map(({ label, text }) => Math.max(label.length, text?.length ?? 0)),
  );
  const columnWidth = (width - HORIZONTAL_INSET) / amounts.length;
  const isStacked = characterCount * CHARACTER_WIDTH * fontScale > columnWidth;
  return (
    <View style={!isStacked && styles.columns}>
      {amounts.map(({ label, text, isDifference }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${text ?? t('comparison.absent')}`}
          style={isStacked ? styles.row : [styles.column, isDifference && styles.lastColumn]}
        >
          <AppText variant="bodySmall" color="secondaryText">
            {label}
          </AppText>
          <AppText
            variant={isDifference ? 'titleSmall' : 'bodyMedium'}
            color={isDifference ? differenceColor : 'text'}
            style={isStacked && styles.stackedAmount}
          >
            {text ?? '—'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  lastColumn: { alignItems: 'flex-end' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  stackedAmount: { marginLeft: 'auto' },
});
