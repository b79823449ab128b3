import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Tag } from './Tag';

interface DisclosureRowProps {
  title: string;
  badge?: string;
  isExpanded: boolean;
  onPress: () => void;
}

/** The heading that expands and collapses the content after it. */
export function DisclosureRow({
  title,
  badge,
  isExpanded,
  onPress,
}: DisclosureRowProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="titleMedium" color="primary">
            {title}
          </AppText>
          {badge !== undefined && <Tag label={badge} />}
        </View>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.tag },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
