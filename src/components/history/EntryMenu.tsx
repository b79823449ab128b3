import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';

interface EntryMenuProps {
  onRename: () => void;
  onDelete: () => void;
  onDismiss: () => void;
}

/** Open while it is mounted, over the button that is centered in its parent. */
export function EntryMenu({ onRename, onDelete, onDismiss }: EntryMenuProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const { colors } = useAppTheme();

  function closeAndRun(action: () => void): void {
    onDismiss();
    action();
  }

  return (
    <View style={styles.position}>
      <Menu
        visible
        anchor={<View style={styles.anchor} />}
        contentStyle={[styles.menu, { borderColor: colors.divider }]}
        overlayAccessibilityLabel={t('common:close')}
        onDismiss={onDismiss}
      >
        <Menu.Item
          leadingIcon="pencil-outline"
          title={t('rename.action')}
          onPress={() => closeAndRun(onRename)}
        />
        <Menu.Item
          leadingIcon="trash-can-outline"
          title={t('delete.action')}
          onPress={() => closeAndRun(onDelete)}
        />
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  anchor: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  // In the dark theme, a shadow alone does not separate the menu from the cards.
  menu: { borderWidth: 1, borderRadius: RADIUS.card },
});
