import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/spacing';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { AppIconButton } from '../layouts/AppIconButton';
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
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const accessibilityActions = useMemo(
    () => EDIT_ACTION_TYPES.map((name) => ({ name, label: t(`${name}.action`) })),
    [t],
  );
  const requestAction = (type: EntryAction['type']): void => onAction({ type, entry });

  return (
    <SwipeToDelete onDelete={() => requestAction('delete')}>
      {(isSwiping) => (
        <>
          <TouchableRipple
            role="button"
            disabled={isSwiping}
            accessibilityActions={accessibilityActions}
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
            <AppIconButton
              icon="dots-vertical"
              label={t('options', { label: entry.label })}
              onPress={() => setIsMenuOpen(true)}
            />
            {isMenuOpen && (
              <EntryMenu
                onRename={() => requestAction('rename')}
                onDelete={() => requestAction('delete')}
                onDismiss={() => setIsMenuOpen(false)}
              />
            )}
          </View>
        </>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  details: { paddingRight: MIN_TOUCH_SIZE },
  menu: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
