import { DARK_COLOR_STYLES, LIGHT_COLOR_STYLES, type ColorStyles } from '../constants/colorStyles';
import { useAppTheme } from './useAppTheme';

export function useColorStyles(): ColorStyles {
  return useAppTheme().dark ? DARK_COLOR_STYLES : LIGHT_COLOR_STYLES;
}
