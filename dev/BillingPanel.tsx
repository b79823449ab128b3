import { useState, type ReactElement } from 'react';
import { Button, Pressable, StyleSheet, Text, View } from 'react-native';

import { DARK_PALETTE } from '../src/constants/palette';
import { RADIUS, SPACING } from '../src/constants/spacing';
import { type FakeBilling, SCRIPTED_OUTCOMES } from './billing.fake';

/** A tab at the screen edge that scripts the fake store. It renders outside the app's providers. */
export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function renderButton(title: string, action: () => unknown): ReactElement {
    function runAndClose(): void {
      action();
      setIsOpen(false);
    }
    return <Button key={title} title={title} onPress={runAndClose} />;
  }

  return (
    <View style={styles.panel}>
      <Pressable role="button" hitSlop={SPACING.md} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.text}>{isOpen ? 'Close' : 'DEV'}</Text>
      </Pressable>
      {isOpen && (
        <>
          <Text style={styles.text}>Store outcome: {billing.script.outcome}</Text>
          {SCRIPTED_OUTCOMES.map((outcome) =>
            renderButton(outcome, () => billing.updateScript({ outcome })),
          )}
          <Text style={styles.text}>Store account: {billing.script.ownership}</Text>
          {renderButton('Grant Pro now', () => billing.completePurchase())}
          {renderButton('Refund on next launch', () =>
            billing.updateScript({ ownership: 'notOwned' }),
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: '30%',
    right: 0,
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderTopLeftRadius: RADIUS.tag,
    borderBottomLeftRadius: RADIUS.tag,
    backgroundColor: DARK_PALETTE.surface,
  },
  text: { color: DARK_PALETTE.text, fontSize: 11 },
});
