import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import type { Palette } from '../../constants/palette';
import { useAppTheme } from '../../hooks/useAppTheme';

type AppTextProps = TextProps<never> & { color?: keyof Palette };

/** Paper's `Text` with a palette color by name. */
export function AppText({
  color = 'text',
  variant = 'bodyMedium',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps} />;
}
