import { Children, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import type { Palette } from '../../constants/palette';
import { bindSymbols } from '../../explanation';
import { useAppTheme } from '../../hooks/useAppTheme';

type AppTextProps = TextProps<never> & { color?: keyof Palette };

/** Paper's `Text` with a palette color by name. It never breaks a line after "R$". */
export function AppText({
  color = 'text',
  variant = 'bodyMedium',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps}>
      {Children.map(children, (child) => (typeof child === 'string' ? bindSymbols(child) : child))}
    </Text>
  );
}
