import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { CalculatorType } from '../engine';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const CALCULATOR_ICONS: Record<CalculatorType, IconName> = {
  termination: 'file-sign',
  unemployment: 'umbrella-outline',
  net: 'wallet-outline',
  vacation: 'beach',
  thirteenth: 'gift-outline',
  overtime: 'clock-plus-outline',
};
