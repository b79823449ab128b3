import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../constants/spacing';
import type { CalcInput, ItemId } from '../../engine';
import { formatDeduction, formatItemAmount, formatMoney, type CalcResult } from '../../explanation';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../layouts/AppText';
import { SummaryCard } from '../layouts/SummaryCard';
import { WrappingRow } from '../layouts/WrappingRow';

/** Items that answer the worker's question as much as the total does. */
const HIGHLIGHTED_ITEM_IDS: ItemId[] = ['firstInstallment', 'secondInstallment'];

interface Figure {
  label: string;
  value: string;
}

function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Divider bold style={[styles.divider, { backgroundColor: colors.headerDivider }]} />
      <WrappingRow minChildWidth={116}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible>
            <AppText variant="bodySmall" color="onHeader">
              {label}
            </AppText>
            <AppText variant="titleSmall" color="onHeader">
              {value}
            </AppText>
          </View>
        ))}
      </WrappingRow>
    </>
  );
}

interface ResultSummaryProps {
  input: CalcInput;
  result: CalcResult;
}

export function ResultSummary({ input, result }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation(['result', 'inputSummary']);
  const { type } = input;
  const refusal = result.items.find(({ id }) => id === 'unemploymentEligibility');
  if (type === 'unemployment' && refusal) {
    return (
      <SummaryCard overline={refusal.label} headline={formatItemAmount(refusal)}>
        <AppText color="onHeader">{refusal.rationale}</AppText>
      </SummaryCard>
    );
  }

  const benefit = result.items.find(({ id }) => id === 'unemploymentBenefit');
  const highlights = result.items
    .filter(({ id }) => HIGHLIGHTED_ITEM_IDS.includes(id))
    .map((item) => ({ label: item.label, value: formatItemAmount(item) }));
  const totals = [
    { label: t('gross'), value: formatMoney(result.gross) },
    { label: t('sections.deduction'), value: formatDeduction(result.deductions) },
  ];
  return (
    <SummaryCard overline={t(`${type}.total`)} headline={formatMoney(result.net)}>
      {type === 'termination' && (
        <AppText color="onHeader">{t(`inputSummary:reasons.${input.reason}`)}</AppText>
      )}
      {benefit && (
        <AppText variant="titleMedium" color="onHeader">
          {benefit.caption}
        </AppText>
      )}
      {highlights.length > 0 && <FigureRow figures={highlights} />}
      <FigureRow figures={totals} />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  divider: { marginBottom: SPACING.xs },
});
