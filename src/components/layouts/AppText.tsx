import { Children, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Palette } from '../../constants/palette';
import { TYPE_SCALE } from '../../constants/typography';
import { bindSymbols } from '../../explanation';
import { useColorStyles } from '../../hooks/useColorStyles';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: keyof Palette;
}

const bindText = (child: ReactNode): ReactNode =>
  typeof child === 'string' ? bindSymbols(child) : child;

/** Text in a Material type style and a palette color. It never breaks a line after "R$". */
export const AppText = memo(function AppText({
  color = 'text',
  variant = 'bodyMedium',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { textColors } = useColorStyles();
  return (
    <Text style={[variantStyles[variant], textColors[color], style]} {...textProps}>
      {Array.isArray(children) ? Children.map(children, bindText) : bindText(children)}
    </Text>
  );
});

const variantStyles = StyleSheet.create(TYPE_SCALE);
