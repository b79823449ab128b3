import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DrawerContent } from '../components/navigation/DrawerContent';
import { PreloadedContent } from '../components/navigation/PreloadedContent';
import { TabBar } from '../components/navigation/TabBar';
import type { TabParams } from '../constants/routes';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsDrawerPermanent } from '../hooks/useIsDrawerPermanent';
import { useRecoveredPhoto } from '../hooks/useRecoveredPhoto';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './HomeScreen';
import { MoreScreen } from './MoreScreen';

const Drawer = createDrawerNavigator<TabParams>();

const PERMANENT_DRAWER_WIDTH = 280;

/** The three tabs are drawer routes, each with the tab bar under it. */
export function TabsScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isPermanent = useIsDrawerPermanent();
  useRecoveredPhoto();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenLayout={({ route, children }) => (
        <PreloadedContent>
          <View style={styles.tab}>
            {children}
            <TabBar activeTab={route.name} />
          </View>
        </PreloadedContent>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: isPermanent ? 'permanent' : 'front',
        overlayAccessibilityLabel: t('closeMenu'),
        overlayColor: colors.backdrop,
        drawerStyle: [
          styles.drawer,
          { backgroundColor: colors.header, width: isPermanent ? PERMANENT_DRAWER_WIDTH : '80%' },
        ],
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} options={{ lazy: false }} />
      <Drawer.Screen name="More" component={MoreScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  drawer: { borderTopRightRadius: 0, borderBottomRightRadius: 0, borderRightWidth: 0 },
});
