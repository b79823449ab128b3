import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/spacing';
import { useStores } from '../../contexts/AppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from '../layouts/ActionButton';
import { ContentColumn } from '../layouts/ContentColumn';
import { Notice } from '../layouts/Notice';
import { StateMessage } from '../layouts/StateMessage';
import { SearchableEntries } from './SearchableEntries';

/** The History tab of a Pro user. It loads the entries on mount. */
export function HistoryContent(): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const { status, entries, unreadableEntryCount, loadEntries } = useStore(useStores().history);

  useEffect(() => {
    void loadEntries();
  }, [loadEntries]);

  if (status === 'loading') {
    return <ActivityIndicator size="large" aria-label={t('loading')} style={styles.spinner} />;
  }
  if (status === 'failed') {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={t('loadFailed.title')}
        description={t('loadFailed.description')}
      >
        <ActionButton icon="refresh" label={t('loadFailed.action')} onPress={loadEntries} />
      </StateMessage>
    );
  }
  return (
    <>
      {unreadableEntryCount > 0 && (
        <ContentColumn style={styles.notice}>
          <Notice tone="warning" text={t('unreadableEntries', { count: unreadableEntryCount })} />
        </ContentColumn>
      )}
      {entries.length > 0 ? (
        <SearchableEntries entries={entries} />
      ) : (
        <StateMessage
          icon="bookmark-outline"
          title={t('empty.title')}
          description={t('empty.description')}
        >
          <ActionButton
            icon="calculator-variant-outline"
            label={t('empty.action')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
          />
        </StateMessage>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  notice: { paddingTop: SPACING.lg },
});
