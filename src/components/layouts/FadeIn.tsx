import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { useAppTheme } from '../../hooks/useAppTheme';

const DURATION_MS = 150;

/** Content that has just been expanded. With "reduce motion" it appears at once. */
export function FadeIn({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { scale } = useAppTheme().animation;
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const duration = DURATION_MS * scale;
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true }).start();
  }, [opacity, scale]);

  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
