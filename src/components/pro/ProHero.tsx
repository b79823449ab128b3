import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { HeroHeader } from '../layouts/HeroHeader';

/** On a shorter window, the seal would push the benefits out of view. */
const SEAL_MIN_WINDOW_HEIGHT = 700;

export function ProHero({ title, text }: { title: string; text: string }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <HeroHeader>
      <View style={styles.content} aria-live="polite">
        {height >= SEAL_MIN_WINDOW_HEIGHT && (
          <AppIcon name="check-decagram" color="onHeader" size={72} />
        )}
        <AppText variant="headlineMedium" color="onHeader" role="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="onHeader" style={styles.text}>
          {text}
        </AppText>
      </View>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.xs },
  text: { textAlign: 'center' },
});
