import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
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
  /** Keeps the focused input above the keyboard. */
  hasInputs?: boolean;
  children: ReactNode;
}

/** The scrolling body of a screen. */
export function ScrollContent({ hero, hasInputs, children }: ScrollContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollProps: ScrollViewProps = {
    // A dialog inside the content passes its taps through this view.
    keyboardShouldPersistTaps: 'handled',
    // An overscroll would open a gap between the app bar and the hero.
    bounces: !hero,
    contentContainerStyle: { paddingBottom: SPACING.lg + insets.bottom },
  };
  const content = (
    <>
      {hero}
      <ContentColumn style={hero ? styles.overHero : styles.underAppBar}>{children}</ContentColumn>
    </>
  );
  return hasInputs ? (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scrollProps}>
      {content}
    </KeyboardAwareScrollView>
  ) : (
    <ScrollView {...scrollProps}>{content}</ScrollView>
  );
}

const styles = StyleSheet.create({
  overHero: { marginTop: -HERO_OVERLAP },
  underAppBar: { marginTop: SPACING.lg },
});
