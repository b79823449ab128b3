import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppText } from '../layouts/AppText';

const EQUALS_SIGN = ' = ';

function FormulaLine({ line }: { line: string }): ReactElement {
  const resultIndex = line.lastIndexOf(EQUALS_SIGN) + EQUALS_SIGN.length;
  return (
    <AppText>
      {line.slice(0, resultIndex)}
      <AppText variant="titleSmall">{line.slice(resultIndex)}</AppText>
    </AppText>
  );
}

/** The arithmetic of an item, one step per line, with each result in bold. */
export function FormulaBox({ formulaText }: { formulaText: string }): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View style={[styles.box, fills.background]}>
      {formulaText.split('\n').map((line, index) => (
        <FormulaLine key={index} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.tag },
});
