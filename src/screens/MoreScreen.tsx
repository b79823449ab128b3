import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/layouts/AppText';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { SectionTitle } from '../components/layouts/SectionTitle';
import { ListRow } from '../components/lists/ListRow';
import { RowList } from '../components/lists/RowList';
import { PreferenceRows } from '../components/more/PreferenceRows';
import { AppBar } from '../components/navigation/AppBar';
import { ProRow } from '../components/pro/ProRow';
import { LATEST_TABLE_VERSION } from '../engine';
import { formatTableVersion } from '../explanation';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLanguage } from '../hooks/useLanguage';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const tables = formatTableVersion(LATEST_TABLE_VERSION, useLanguage());
  const navigation = useAppNavigation();
  return (
    <ScreenLayout appBar={<AppBar leading="menu" title={t('common:tabs.More')} />}>
      <ScrollContent>
        <RowList>
          <ProRow />
          <ListRow
            icon="scale-balance"
            title={t('common:sources')}
            description={t('sourcesDescription')}
            onPress={() => navigation.navigate('Sources')}
          />
        </RowList>
        <SectionTitle>{t('preferences')}</SectionTitle>
        <PreferenceRows />
        <SectionTitle>{t('about')}</SectionTitle>
        <RowList>
          <ListRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            description={t('privacy.text')}
          />
          <ListRow
            icon="information-outline"
            title={t('disclaimer.title')}
            description={t('disclaimer.text')}
          />
          <ListRow
            icon="bank-off-outline"
            title={t('independence.title')}
            description={t('independence.text')}
          />
        </RowList>
        <AppText variant="bodySmall" color="secondaryText" style={styles.version}>
          {t('appVersion', { version: Constants.expoConfig?.version ?? '', tables })}
        </AppText>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
