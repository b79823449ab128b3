import {
  useNavigation,
  type NavigationProp,
  type StackActionHelpers,
} from '@react-navigation/native';

import type { StackParams } from '../constants/routes';

type AppNavigation = NavigationProp<StackParams> & StackActionHelpers<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
