import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/spacing';
import { useStores } from '../../contexts/AppContext';
import { ContentColumn } from '../layouts/ContentColumn';
import { Notice } from '../layouts/Notice';

export function UnreadableEntriesNotice(): ReactElement | null {
  const { t } = useTranslation('history');
  const count = useStore(useStores().history, (state) => state.unreadableEntryCount);
  if (count === 0) return null;
  return (
    <ContentColumn style={styles.column}>
      <Notice tone="warning" text={t('unreadableEntries', { count })} />
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { paddingVertical: SPACING.sm },
});
