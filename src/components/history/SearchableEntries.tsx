import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/spacing';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { ActionButton } from '../layouts/ActionButton';
import { ContentColumn } from '../layouts/ContentColumn';
import { StateMessage } from '../layouts/StateMessage';
import { EntryList } from './EntryList';
import { createEntrySearch } from './entryQueries';
import { SearchField } from './SearchField';

export function SearchableEntries({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation('history');
  const [query, setQuery] = useState('');
  // A newly saved entry must be in view, so it clears the search and restarts the list at its top.
  const [entryCount, setEntryCount] = useState(entries.length);
  const [listKey, setListKey] = useState(0);
  if (entries.length !== entryCount) setEntryCount(entries.length);
  if (entries.length > entryCount) {
    setQuery('');
    setListKey(listKey + 1);
  }
  const searchEntries = useMemo(() => createEntrySearch(entries), [entries]);
  const matches = useMemo(() => searchEntries(query), [searchEntries, query]);

  return (
    <>
      <ContentColumn style={styles.search}>
        <SearchField query={query} onChangeQuery={setQuery} />
      </ContentColumn>
      {matches.length > 0 ? (
        <EntryList key={listKey} entries={matches} query={query} />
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
