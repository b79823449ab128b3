import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing';
import { ContentColumn } from './ContentColumn';
import { HERO_OVERLAP } from './HeroHeader';

/** Room between the caret and the keyboard for the rest of the field and its error message. */
const KEYBOARD_CLEARANCE = 72;

interface ScrollContentProps {
  /** A `HeroHeader`, which the first child overlaps. */
  hero?: ReactNode;
  children: ReactNode;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ hero, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      // An overscroll would open a gap between the app bar and the hero.
      bounces={!hero}
      contentContainerStyle={{ paddingBottom: SPACING.lg + insets.bottom }}
    >
      {hero}
      <ContentColumn style={hero ? styles.overHero : styles.underAppBar}>{children}</ContentColumn>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  overHero: { marginTop: -HERO_OVERLAP },
  underAppBar: { marginTop: SPACING.lg },
});
