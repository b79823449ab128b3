import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import type { NextStep } from '../../explanation';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { SectionTitle } from '../layouts/SectionTitle';
import { LegalLinks } from './LegalLinks';

const DOT_SIZE = 12;

interface NextStepsTimelineProps {
  steps: NextStep[];
  /** Shown in the unemployment step. */
  unemploymentAction: ReactNode;
}

export function NextStepsTimeline({
  steps,
  unemploymentAction,
}: NextStepsTimelineProps): ReactElement {
  const { t } = useTranslation('result');
  const { fills } = useColorStyles();
  return (
    <>
      <SectionTitle>{t('nextSteps')}</SectionTitle>
      <FlatCard style={styles.card}>
        {steps.map(({ id, title, description, legalLinks }, index) => (
          <View key={id} style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, fills.primary]} />
              {index < steps.length - 1 && <View style={[styles.line, fills.divider]} />}
            </View>
            <View style={styles.body}>
              <AppText variant="titleMedium">{title}</AppText>
              <AppText color="secondaryText">{description}</AppText>
              {id === 'unemployment' && unemploymentAction}
              <LegalLinks links={legalLinks} />
            </View>
          </View>
        ))}
      </FlatCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.lg, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  step: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center', paddingTop: SPACING.xs, gap: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  line: { flex: 1, width: 2 },
  body: { flex: 1, paddingBottom: SPACING.md },
});
