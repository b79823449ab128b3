import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { Palette } from '../../constants/palette';
import { SPACING } from '../../constants/spacing';
import { ZERO_AMOUNT, type ItemKind } from '../../engine';
import { formatItemAmount, type ResultItem } from '../../explanation';
import { MonthStrip } from '../charts/MonthStrip';
import { StackedBar } from '../charts/StackedBar';
import { AppIcon } from '../layouts/AppIcon';
import { AppText } from '../layouts/AppText';
import { FadeIn } from '../layouts/FadeIn';
import { LabeledAmount } from '../layouts/LabeledAmount';
import { FormulaBox } from './FormulaBox';
import { LegalLinks } from './LegalLinks';

const AMOUNT_COLORS: Record<ItemKind, keyof Palette> = {
  earning: 'success',
  deduction: 'error',
  info: 'text',
};

function ItemExplanation({ item }: { item: ResultItem }): ReactElement {
  const { chart, formulaText, rationale, tableText, legalLinks } = item;
  return (
    <FadeIn style={styles.explanation}>
      {chart?.type === 'monthStrip' && <MonthStrip {...chart} />}
      {chart?.type === 'stackedBar' && <StackedBar {...chart} />}
      {formulaText !== '' && <FormulaBox formulaText={formulaText} />}
      <AppText color="secondaryText">{rationale}</AppText>
      {tableText !== undefined && (
        <AppText variant="bodySmall" color="secondaryText">
          {tableText}
        </AppText>
      )}
      <LegalLinks links={legalLinks} />
    </FadeIn>
  );
}

/** One amount of a result. It expands to its arithmetic and its law. */
export const ResultItemRow = memo(function ResultItemRow({
  item,
}: {
  item: ResultItem;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNeutral = item.amountText !== undefined || item.amount === ZERO_AMOUNT;
  const amountColor = isNeutral ? 'text' : AMOUNT_COLORS[item.kind];
  return (
    <>
      <TouchableRipple
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.summary}>
          <LabeledAmount
            label={
              <>
                <AppText variant="labelLarge">{item.label}</AppText>
                {item.caption !== '' && (
                  <AppText variant="bodySmall" color="secondaryText">
                    {item.caption}
                  </AppText>
                )}
              </>
            }
            amount={
              <AppText variant="titleMedium" color={amountColor} maxFontSizeMultiplier={1.5}>
                {formatItemAmount(item)}
              </AppText>
            }
          />
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </View>
      </TouchableRipple>
      {isExpanded && <ItemExplanation item={item} />}
    </>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  explanation: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
