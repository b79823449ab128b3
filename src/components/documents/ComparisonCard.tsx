import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../../constants/icons';
import { RADIUS, SPACING } from '../../constants/spacing';
import { TONE_STYLES, type Tone } from '../../constants/tones';
import { canAcknowledge, type DocLine, type LineSeverity, type LineStatus } from '../../documents';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';
import { FlatCard } from '../layouts/FlatCard';
import { Tag } from '../layouts/Tag';
import { ComparedAmounts } from './ComparedAmounts';

const MIN_LABEL_WIDTH = 140;

const SEVERITY_TONES: Record<LineSeverity, Tone> = {
  loss: 'error',
  review: 'warning',
  settled: 'success',
};

const STATUS_ICONS: Record<LineStatus, IconName> = {
  match: 'check',
  lower: 'arrow-down',
  higher: 'arrow-up',
  missing: 'alert-circle-outline',
  extra: 'help-circle-outline',
};

interface ComparisonCardProps {
  line: DocLine;
  /** Absent on a saved comparison, which no longer changes. */
  onToggleAcknowledged?: (lineId: string) => void;
}

export function ComparisonCard({ line, onToggleAcknowledged }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const tone = SEVERITY_TONES[line.severity];
  const { foreground } = TONE_STYLES[tone];
  const isSettled = line.severity === 'settled';
  return (
    <FlatCard isPadded role="group" aria-label={line.label}>
      <View style={[styles.edge, { backgroundColor: colors[foreground] }]} />
      <View accessible role="heading" style={styles.header}>
        <AppText
          variant="titleMedium"
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          {line.label}
        </AppText>
        <Tag
          tone={tone}
          icon={STATUS_ICONS[isSettled ? 'match' : line.status]}
          label={line.statusText}
        />
      </View>
      <ComparedAmounts line={line} differenceColor={isSettled ? 'secondaryText' : foreground} />
      {line.note !== '' && (
        <AppText style={[styles.note, { backgroundColor: colors.background }]}>
          {!isSettled && (
            <AppText variant="titleSmall">{`${t('comparison.whatToCheck')}\n`}</AppText>
          )}
          {line.note}
        </AppText>
      )}
      {onToggleAcknowledged && canAcknowledge(line) && (
        <ActionButton
          mode={isSettled ? 'text' : 'outlined'}
          icon={isSettled ? 'undo' : 'check'}
          label={t(isSettled ? 'undo' : 'comparison.acknowledge')}
          onPress={() => onToggleAcknowledged(line.id)}
        />
      )}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  note: { padding: SPACING.md, borderRadius: RADIUS.tag, overflow: 'hidden' },
});
