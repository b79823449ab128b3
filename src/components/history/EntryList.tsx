import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useStores } from '../../contexts/AppContext';
import { formatMonthAndYear } from '../../explanation';
import { toLocalIsoDate } from '../../services/localDate';
import { useLanguage } from '../../hooks/useLanguage';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { ContentColumn } from '../layouts/ContentColumn';
import { DeferredUpdate } from '../layouts/DeferredUpdate';
import { SectionTitle } from '../layouts/SectionTitle';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { type EntryAction, EntryCard } from './EntryCard';
import { isFirstOfMonth } from './entryQueries';
import { LabelDialog } from './LabelDialog';
import { UnreadableEntriesNotice } from './UnreadableEntriesNotice';

/** In screen heights. Every card has a gesture handler, so few are kept mounted. */
const RENDER_WINDOW_SIZE = 3;
const BATCH_ROW_COUNT = 3;
const MIN_ROW_HEIGHT = 74;
/** The app bar, the search field and the tab bar. */
const BARS_HEIGHT = 220;

interface EntryListProps {
  entries: HistoryEntry[];
  /** The list returns to its top when the query that selected `entries` changes. */
  query: string;
}

/** `entries` in sections by month, with the dialogs that rename and delete one. */
export function EntryList({ entries, query }: EntryListProps): ReactElement {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const language = useLanguage();
  const openEntry = useOpenEntry();
  const [dialog, setDialog] = useState<EntryAction | null>(null);
  const closeDialog = (): void => setDialog(null);

  const { height } = useWindowDimensions();
  const firstScreenRowCount = Math.ceil((height - BARS_HEIGHT) / MIN_ROW_HEIGHT);
  const listRef = useRef<FlatList>(null);
  // Only a new query puts the list at its top, where the first rows are the visible ones.
  const isQueryNew = useDeferredValue(query) !== query;

  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const runAction = useCallback(
    (action: EntryAction) =>
      action.type === 'open' ? openEntry(action.entry.id) : setDialog(action),
    [openEntry],
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={entries}
        // By index, so that a search updates the mounted cards instead of replacing them.
        keyExtractor={(_entry, index) => String(index)}
        initialNumToRender={firstScreenRowCount}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={UnreadableEntriesNotice}
        renderItem={({ item, index }) => (
          <DeferredUpdate isUrgent={!isQueryNew || index < firstScreenRowCount}>
            <ContentColumn style={styles.cell}>
              {isFirstOfMonth(item, entries[index - 1]) && (
                <SectionTitle>
                  {formatMonthAndYear(toLocalIsoDate(new Date(item.createdAt)), language)}
                </SectionTitle>
              )}
              <EntryCard entry={item} onAction={runAction} />
            </ContentColumn>
          </DeferredUpdate>
        )}
      />
      {dialog?.type === 'rename' && (
        <LabelDialog
          title={t('rename.title')}
          initialLabel={dialog.entry.label}
          onSubmit={(label) => history.getState().renameEntry(dialog.entry, label)}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <DeleteEntryDialog entry={dialog.entry} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
