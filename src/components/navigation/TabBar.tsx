import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomNavigation } from 'react-native-paper';

import type { IconName } from '../../constants/icons';
import type { TabParams } from '../../constants/routes';
import { useAppTheme } from '../../hooks/useAppTheme';

const TABS: { key: keyof TabParams; focusedIcon: IconName; unfocusedIcon: IconName }[] = [
  { key: 'Home', focusedIcon: 'home', unfocusedIcon: 'home-outline' },
  { key: 'History', focusedIcon: 'history', unfocusedIcon: 'history' },
  { key: 'More', focusedIcon: 'dots-horizontal', unfocusedIcon: 'dots-horizontal' },
];

export const TabBar = memo(function TabBar({
  activeTab,
}: {
  activeTab: keyof TabParams;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation<NavigationProp<TabParams>>();
  return (
    <BottomNavigation.Bar
      navigationState={{ index: TABS.findIndex(({ key }) => key === activeTab), routes: TABS }}
      getLabelText={({ route }) => t(`tabs.${route.key}`)}
      getAccessibilityLabel={({ route }) => t(`tabs.${route.key}`)}
      onTabPress={({ route }) => navigation.navigate(route.key)}
      labelMaxFontSizeMultiplier={1.3}
      keyboardHidesNavigationBar={false}
      style={[styles.bar, { borderTopColor: colors.divider }]}
    />
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
