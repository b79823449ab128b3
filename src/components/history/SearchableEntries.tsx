import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { ActionButton } from '../layouts/ActionButton';
import { ContentColumn } from '../layouts/ContentColumn';
import { StateMessage } from '../layouts/StateMessage';
import { EntryList } from './EntryList';
import { searchEntries } from './entryQueries';

/** The placeholder has one line, which must fit a 320 dp screen. */
const SEARCH_MAX_FONT_SCALE = 1.3;

export function SearchableEntries({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation('history');
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchEntries(entries, deferredQuery), [entries, deferredQuery]);

  return (
    <>
      <ContentColumn style={styles.search}>
        <Searchbar
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
          aria-label={t('search')}
          searchAccessibilityLabel={t('search')}
          clearAccessibilityLabel={t('clearSearch')}
          autoCorrect={false}
          maxFontSizeMultiplier={SEARCH_MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          inputStyle={{ color: colors.text }}
        />
      </ContentColumn>
      {matches.length > 0 ? (
        // A new list per query starts at the top and mounts only its first screen.
        <EntryList key={deferredQuery} entries={matches} />
      ) : (
        <StateMessage
          icon="magnify-close"
          title={t('noMatch.title')}
          description={t('noMatch.description')}
        >
          <ActionButton mode="outlined" label={t('noMatch.action')} onPress={() => setQuery('')} />
        </StateMessage>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
