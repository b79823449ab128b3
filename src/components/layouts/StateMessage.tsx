import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { AppText } from './AppText';
import { IconAvatar } from './IconAvatar';

interface StateMessageProps {
  icon: IconName;
  title: string;
  description: string;
  /** The next action. */
  children?: ReactNode;
}

/** Fills a screen that is empty, locked or failed. */
export function StateMessage({
  icon,
  title,
  description,
  children,
}: StateMessageProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconAvatar icon={icon} size={80} />
      <AppText variant="titleLarge" role="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="bodyLarge" color="secondaryText" style={[styles.text, styles.description]}>
        {description}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { textAlign: 'center', maxWidth: 400 },
  description: { marginBottom: SPACING.sm },
});
