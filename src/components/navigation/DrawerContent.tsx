import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CALCULATOR_ICONS } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { CALCULATOR_TYPES, LATEST_TABLE_VERSION } from '../../engine';
import { formatTableVersion } from '../../explanation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsDrawerPermanent } from '../../hooks/useIsDrawerPermanent';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from '../layouts/AppText';
import { IconAvatar } from '../layouts/IconAvatar';
import { ProDrawerButton } from '../pro/ProDrawerButton';
import { DrawerRow } from './DrawerRow';

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const isVisible = useIsDrawerPermanent() || isOpen;
  const activeTab = state.routeNames[state.index];

  const openRoute = useCallback(
    (name: string, params?: object) => {
      navigation.closeDrawer();
      navigation.navigate(name, params);
    },
    [navigation],
  );

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <IconAvatar icon="check-decagram" size={44} />
          <View style={styles.names}>
            <AppText variant="titleLarge" color="onHeader">
              {t('appName')}
            </AppText>
            <AppText variant="bodySmall" color="onHeader">
              {formatTableVersion(LATEST_TABLE_VERSION, language)}
            </AppText>
          </View>
        </View>
        <DrawerRow
          icon="home"
          label={t('tabs.Home')}
          isActive={activeTab === 'Home'}
          route="Home"
          onOpen={openRoute}
        />
        {CALCULATOR_TYPES.map((type) => (
          <DrawerRow
            key={type}
            icon={CALCULATOR_ICONS[type]}
            label={t(`calculators.${type}.title`)}
            route="Calculator"
            type={type}
            onOpen={openRoute}
          />
        ))}
        <Divider bold style={[styles.divider, { backgroundColor: colors.headerDivider }]} />
        <DrawerRow
          icon="history"
          label={t('tabs.History')}
          isActive={activeTab === 'History'}
          route="History"
          onOpen={openRoute}
        />
        <DrawerRow icon="scale-balance" label={t('sources')} route="Sources" onOpen={openRoute} />
      </ScrollView>
      <ProDrawerButton onPress={() => openRoute('Pro')} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  content: { padding: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  names: { flex: 1 },
  divider: { marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
});
