import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from 'react-native-paper';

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
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t('common:close')}
      anchor={
        <AppIconButton
          icon="dots-vertical"
          label={t('options', { label: entryLabel })}
          onPress={() => setIsOpen(true)}
        />
      }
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
  );
}
