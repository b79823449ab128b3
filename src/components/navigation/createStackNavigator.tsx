import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  usePreventRemoveContext,
  type DefaultNavigatorOptions,
  type NavigationListBase,
  type ParamListBase,
  type StackNavigationState,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import type { StackParams } from '../../constants/routes';

type Empty = Record<never, never>;
type StackState = StackNavigationState<ParamListBase>;
type StackProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  StackState,
  Empty,
  Empty,
  unknown
>;

interface StackItemProps {
  routeKey: string;
  isFocused: boolean;
  onNativePop: (screenCount: number) => void;
  children: ReactNode;
}

function StackItem({ routeKey, isFocused, onNativePop, children }: StackItemProps): ReactElement {
  const { preventedRoutes } = usePreventRemoveContext();
  const isMotionReduced = useReducedMotion();
  return (
    <ScreenStackItem
      screenId={routeKey}
      style={StyleSheet.absoluteFill}
      headerConfig={{ hidden: true }}
      stackAnimation={isMotionReduced ? 'none' : 'default'}
      // iOS 26 otherwise pops on a swipe from anywhere, such as the drag of a crop handle.
      fullScreenSwipeEnabled={false}
      // Android's back button reaches the router through NavigationContainer.
      nativeBackButtonDismissalEnabled={false}
      // iOS cancels the edge swipe of a screen that uses usePreventRemove. The pop then asks it.
      preventNativeDismiss={preventedRoutes[routeKey]?.preventRemove}
      onNativeDismissCancelled={(event) => onNativePop(event.nativeEvent.dismissCount)}
      onDismissed={(event) => onNativePop(event.nativeEvent.dismissCount)}
    >
      {/* A view that is flattened only while focused would reparent the screen on every push. */}
      <View collapsable={false} style={styles.fill} aria-hidden={!isFocused}>
        {children}
      </View>
    </ScreenStackItem>
  );
}

function StackNavigator(props: StackProps): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    StackRouter,
    props,
  );
  return (
    <NavigationContent>
      <ScreenStack style={styles.fill}>
        {state.routes.map(({ key }, index) => (
          <StackItem
            key={key}
            routeKey={key}
            isFocused={index === state.index}
            onNativePop={(screenCount) =>
              navigation.dispatch({
                ...StackActions.pop(screenCount),
                source: key,
                target: state.key,
              })
            }
          >
            {descriptors[key]?.render()}
          </StackItem>
        ))}
      </ScreenStack>
    </NavigationContent>
  );
}

/** A native stack without headers, built on React Navigation's `StackRouter`. */
export function createStackNavigator(): TypedNavigator<{
  ParamList: StackParams;
  NavigatorID: undefined;
  State: StackNavigationState<StackParams>;
  ScreenOptions: Empty;
  EventMap: Empty;
  NavigationList: NavigationListBase<StackParams>;
  Navigator: typeof StackNavigator;
}> {
  return createNavigatorFactory(StackNavigator)();
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
