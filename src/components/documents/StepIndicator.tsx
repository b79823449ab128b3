import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';

const STEPS = ['document', 'review', 'compare'] as const;
/** The three labels share one line. */
const MAX_FONT_SCALE = 1.1;

export function StepIndicator({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { colors } = useAppTheme();
  const currentIndex = STEPS.indexOf(step);
  const label = t('steps.label', { number: currentIndex + 1, name: t(`steps.${step}`) });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STEPS.map((name, index) => {
        const isReached = index <= currentIndex;
        return (
          <View key={name} style={styles.step}>
            <View
              style={[styles.bar, { backgroundColor: colors[isReached ? 'primary' : 'divider'] }]}
            />
            <AppText
              variant="labelMedium"
              color={isReached ? 'primary' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {`${index + 1} ${t(`steps.${name}`)}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  step: { flex: 1, gap: SPACING.xs },
  bar: { height: 4, borderRadius: 2 },
});
