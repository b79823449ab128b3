import { useWindowDimensions } from 'react-native';

import { PERMANENT_DRAWER_MIN_WIDTH } from '../constants/spacing';

export function useIsDrawerPermanent(): boolean {
  return useWindowDimensions().width >= PERMANENT_DRAWER_MIN_WIDTH;
}
