import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/spacing';
import { AppIconButton } from '../layouts/AppIconButton';

interface EntryMenuProps {
  entryLabel: string;
  onRename: () => void;
  onDelete: () => void;
}

export function EntryMenu({ entryLabel, onRename, onDelete }: EntryMenuProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <View>
      <AppIconButton
        icon="dots-vertical"
        label={t('options', { label: entryLabel })}
        onPress={() => setIsOpen(true)}
      />
      {/* A closed Paper menu runs its hide animation on mount, which every row would pay for. */}
      {isOpen && (
        <View style={StyleSheet.absoluteFill}>
          <Menu
            visible
            anchor={<View style={styles.anchor} />}
            contentStyle={styles.menu}
            overlayAccessibilityLabel={t('common:close')}
            onDismiss={() => setIsOpen(false)}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  menu: { borderRadius: RADIUS.card },
});
