import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/AppContext';
import { useSnackbar } from '../../hooks/useSnackbar';
import {
  LANGUAGE_PREFERENCES,
  THEME_PREFERENCES,
  type Preferences,
} from '../../services/storage/preferencesStorage';
import { ListRow } from '../lists/ListRow';
import { RowList } from '../lists/RowList';
import { ChoiceDialog } from '../modals/ChoiceDialog';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation('more');
  const { preferences, update } = useStore(useStores().preferences);
  const showSnackbar = useSnackbar();
  const [openDialog, setOpenDialog] = useState<keyof Preferences | null>(null);

  function updatePreferences(changes: Partial<Preferences>): void {
    update(changes).catch(() => showSnackbar({ text: t('preferenceNotSaved') }));
  }

  return (
    <>
      <RowList>
        <ListRow
          icon="translate"
          title={t('language.title')}
          description={t(`language.${preferences.language}`)}
          onPress={() => setOpenDialog('language')}
        />
        <ListRow
          icon="theme-light-dark"
          title={t('theme.title')}
          description={t(`theme.${preferences.theme}`)}
          onPress={() => setOpenDialog('theme')}
        />
      </RowList>
      {openDialog === 'language' && (
        <ChoiceDialog
          title={t('language.title')}
          choices={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
          selectedValue={preferences.language}
          onSelect={(language) => updatePreferences({ language })}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'theme' && (
        <ChoiceDialog
          title={t('theme.title')}
          choices={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          selectedValue={preferences.theme}
          onSelect={(theme) => updatePreferences({ theme })}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
