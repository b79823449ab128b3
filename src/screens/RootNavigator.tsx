import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { createStackNavigator } from '../components/navigation/createStackNavigator';
import { createNavigationTheme } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';
import { TabsScreen } from './TabsScreen';

const Stack = createStackNavigator();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator id={undefined}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
