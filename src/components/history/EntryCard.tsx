import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { EntryDetails } from './EntryDetails';
import { EntryMenu } from './EntryMenu';
import { SwipeToDelete } from './SwipeToDelete';

const EDIT_ACTION_TYPES = ['rename', 'delete'] as const;

export interface EntryAction {
  type: 'open' | (typeof EDIT_ACTION_TYPES)[number];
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
  const { t } = useTranslation('history');
  const { colors } = useAppTheme();
  const requestAction = (type: EntryAction['type']): void => onAction({ type, entry });

  return (
    <SwipeToDelete onDelete={() => requestAction('delete')}>
      {(isSwiping) => (
        <View style={{ backgroundColor: colors.surface }}>
          <TouchableRipple
            role="button"
            disabled={isSwiping}
            accessibilityActions={EDIT_ACTION_TYPES.map((name) => ({
              name,
              label: t(`${name}.action`),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              requestAction(
                EDIT_ACTION_TYPES.find((type) => type === nativeEvent.actionName) ?? 'open',
              )
            }
            onPress={() => requestAction('open')}
            style={styles.details}
          >
            <EntryDetails entry={entry} />
          </TouchableRipple>
          <View style={styles.menu}>
            <EntryMenu
              entryLabel={entry.label}
              onRename={() => requestAction('rename')}
              onDelete={() => requestAction('delete')}
            />
          </View>
        </View>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  details: { paddingRight: MIN_TOUCH_SIZE },
  menu: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
