import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '../../constants/icons';
import { RADIUS, SPACING } from '../../constants/spacing';
import { TONE_STYLES, type Tone } from '../../constants/tones';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A small tinted label whose text wraps. Put it in a `Pressable` to make it a control. */
export function Tag({ label, icon, trailingIcon, tone = 'info', style }: TagProps): ReactElement {
  const { fills } = useColorStyles();
  const { foreground, background } = TONE_STYLES[tone];
  return (
    <View style={[styles.tag, fills[background], style]}>
      {icon && <AppIcon name={icon} color={foreground} size={15} />}
      <AppText variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} color={foreground} size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
});
