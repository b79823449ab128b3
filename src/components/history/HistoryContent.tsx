import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/spacing';
import { useStores } from '../../contexts/AppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';
import { StateMessage } from '../layouts/StateMessage';
import { PreloadedContent } from '../navigation/PreloadedContent';
import { SearchableEntries } from './SearchableEntries';
import { UnreadableEntriesNotice } from './UnreadableEntriesNotice';

/** The History tab of a Pro user. */
export function HistoryContent(): ReactElement {
  const { t } = useTranslation('history');
  const navigation = useAppNavigation();
  const { status, entries, loadEntries } = useStore(useStores().history);

  if (status === 'loading') {
    return (
      <View style={styles.loading}>
        <ActivityIndicator size="large" aria-label={t('loading')} />
        <AppText aria-hidden variant="bodyLarge" color="secondaryText" style={styles.loadingText}>
          {t('loading')}
        </AppText>
      </View>
    );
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
  if (entries.length > 0) {
    return (
      <PreloadedContent>
        <SearchableEntries entries={entries} />
      </PreloadedContent>
    );
  }
  return (
    <>
      <UnreadableEntriesNotice />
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
    </>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xl },
  loadingText: { textAlign: 'center' },
});
