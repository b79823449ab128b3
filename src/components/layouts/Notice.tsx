import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { RADIUS, SPACING } from '../../constants/spacing';
import { TONE_STYLES, type Tone } from '../../constants/tones';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface NoticeProps {
  tone: Tone;
  text: string;
  title?: string;
  icon?: IconName;
  /** The next action, if any. */
  children?: ReactNode;
}

/** A tinted message within the content of a screen. */
export function Notice({ tone, text, title, icon, children }: NoticeProps): ReactElement {
  const { fills } = useColorStyles();
  const { foreground, background, icon: toneIcon } = TONE_STYLES[tone];
  return (
    <View style={[styles.notice, fills[background]]} aria-live="polite">
      <AppIcon name={icon ?? toneIcon} color={foreground} size={20} />
      <View style={styles.body}>
        {title !== undefined && (
          <AppText variant="titleSmall" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground}>{text}</AppText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
  body: { flex: 1, gap: SPACING.xs },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
