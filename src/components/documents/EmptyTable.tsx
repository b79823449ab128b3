import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { IconAvatar } from '../layouts/IconAvatar';

/** `onListItems` is absent when the check started from the document, with no calculation yet. */
export function EmptyTable({ onListItems }: { onListItems?: () => void }): ReactElement {
  const { t } = useTranslation('documentCheck');
  return (
    <FlatCard style={styles.card}>
      <IconAvatar icon="playlist-edit" size={56} />
      <AppText variant="titleMedium" style={styles.text}>
        {t('review.emptyTitle')}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {t('review.emptyText')}
      </AppText>
      {onListItems && (
        <ActionButton mode="text" label={t('review.listItems')} onPress={onListItems} />
      )}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  text: { textAlign: 'center' },
});
