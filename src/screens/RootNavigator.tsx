import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { createStackNavigator } from '../components/navigation/createStackNavigator';
import { createNavigationTheme } from '../constants/theme';
import { useAppTheme } from '../hooks/useAppTheme';
import { CalculatorScreen } from './CalculatorScreen';
import { DocumentComparisonScreen } from './DocumentComparisonScreen';
import { DocumentCropScreen } from './DocumentCropScreen';
import { DocumentReadingScreen } from './DocumentReadingScreen';
import { DocumentReviewScreen } from './DocumentReviewScreen';
import { DocumentSourceScreen } from './DocumentSourceScreen';
import { ProScreen } from './ProScreen';
import { ResultScreen } from './ResultScreen';
import { SavedComparisonScreen } from './SavedComparisonScreen';
import { SourcesScreen } from './SourcesScreen';
import { TabsScreen } from './TabsScreen';
import { WaysToLeaveScreen } from './WaysToLeaveScreen';

const Stack = createStackNavigator();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator id={undefined}>
        <Stack.Screen name="Tabs" component={TabsScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="WaysToLeave" component={WaysToLeaveScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
        <Stack.Screen name="DocumentSource" component={DocumentSourceScreen} />
        <Stack.Screen name="DocumentCrop" component={DocumentCropScreen} />
        <Stack.Screen name="DocumentReading" component={DocumentReadingScreen} />
        <Stack.Screen name="DocumentReview" component={DocumentReviewScreen} />
        <Stack.Screen name="DocumentComparison" component={DocumentComparisonScreen} />
        <Stack.Screen name="SavedComparison" component={SavedComparisonScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
