import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CALCULATOR_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { formatDayAndMonth, formatMoney } from '../../explanation';
import { useHasRoomForAvatar } from '../../hooks/useHasRoomForAvatar';
import { toLocalIsoDate } from '../../services/localDate';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { AppText } from '../layouts/AppText';
import { IconAvatar } from '../layouts/IconAvatar';
import { Tag } from '../layouts/Tag';

/** The window width at the default text size. Larger text needs proportionally more. */
const INLINE_AMOUNT_MIN_WIDTH = 360;

/** An eight-digit amount still fits on one line of a 320 dp screen. */
const AMOUNT_MAX_FONT_SCALE = 1.6;

/** The label, type, date, net total and document check count of an entry. */
export function EntryDetails({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { width, fontScale } = useWindowDimensions();
  const { label, type, net, createdAt, checkCount } = entry;
  const hasRoomForAvatar = useHasRoomForAvatar();
  const dateText = formatDayAndMonth(toLocalIsoDate(new Date(createdAt)));

  return (
    <View style={styles.row}>
      {hasRoomForAvatar && <IconAvatar icon={CALCULATOR_ICONS[type]} size={36} />}
      <View style={styles.texts}>
        <AppText variant="titleMedium">{label}</AppText>
        <View style={width / fontScale >= INLINE_AMOUNT_MIN_WIDTH && styles.inline}>
          <AppText variant="bodySmall" color="secondaryText" style={styles.caption}>
            {t(`common:calculators.${type}.title`)} · {dateText}
          </AppText>
          <AppText
            variant="titleSmall"
            maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
            style={styles.amount}
          >
            {formatMoney(net)}
          </AppText>
        </View>
        {checkCount > 0 && (
          <View style={styles.checks}>
            <Tag icon="text-box-search-outline" label={t('checkCount', { count: checkCount })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  inline: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  caption: { flexShrink: 1 },
  amount: { flexShrink: 0 },
  checks: { marginTop: SPACING.xs },
});
