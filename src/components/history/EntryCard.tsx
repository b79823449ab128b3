import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CALCULATOR_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { formatDayAndMonth, formatMoney } from '../../explanation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { toLocalIsoDate } from '../../hooks/useCurrentDate';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { AppText } from '../layouts/AppText';
import { IconAvatar } from '../layouts/IconAvatar';
import { Tag } from '../layouts/Tag';
import { EntryMenu } from './EntryMenu';
import { SwipeToDelete } from './SwipeToDelete';

export interface EntryAction {
  type: 'open' | 'rename' | 'delete';
  entry: HistoryEntry;
}

interface EntryCardProps {
  entry: HistoryEntry;
  onAction: (action: EntryAction) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  onAction,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { colors } = useAppTheme();
  const { label, type, net, createdAt, checkCount } = entry;
  const dateText = formatDayAndMonth(toLocalIsoDate(new Date(createdAt)));
  const requestDeletion = (): void => onAction({ type: 'delete', entry });

  return (
    <SwipeToDelete onDelete={requestDeletion}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <TouchableRipple
          role="button"
          onPress={() => onAction({ type: 'open', entry })}
          style={styles.fill}
        >
          <View style={styles.row}>
            <IconAvatar icon={CALCULATOR_ICONS[type]} />
            <View style={styles.fill}>
              <AppText variant="titleMedium">{label}</AppText>
              <View style={styles.details}>
                <AppText variant="bodySmall" color="secondaryText" style={styles.caption}>
                  {t(`common:calculators.${type}.title`)} · {dateText}
                </AppText>
                <AppText variant="titleSmall">{formatMoney(net)}</AppText>
              </View>
              {checkCount > 0 && (
                <View style={styles.checks}>
                  <Tag
                    icon="text-box-search-outline"
                    label={t('checkCount', { count: checkCount })}
                  />
                </View>
              )}
            </View>
          </View>
        </TouchableRipple>
        <EntryMenu
          entryLabel={label}
          onRename={() => onAction({ type: 'rename', entry })}
          onDelete={requestDeletion}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.md,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
  checks: { marginTop: SPACING.xs },
});
