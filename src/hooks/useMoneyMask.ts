import { useRef } from 'react';

import {
  isInnerEdit,
  isKeystroke,
  maskTypedMoney,
  normalizeMoneyText,
  parseMoneyText,
} from '../forms/moneyText';

/** Returns the function that turns the native text of a money input into the text to display. */
export function useMoneyMask(displayedText: string): (nativeText: string) => string {
  // On a slow phone, the next key can arrive before the masked text reaches the native input.
  const lastTypedText = useRef<string | null>(null);

  return (nativeText) => {
    // Rewriting the text would move the caret, and the next digit would land among the centavos.
    if (isInnerEdit(displayedText, nativeText)) return nativeText;
    const isEditingAmount = displayedText === '' || parseMoneyText(displayedText) !== undefined;
    const isTyped =
      nativeText.length <= 1 ||
      (isEditingAmount && isKeystroke(displayedText, nativeText)) ||
      (lastTypedText.current !== null && isKeystroke(lastTypedText.current, nativeText));
    lastTypedText.current = isTyped ? nativeText : null;
    return isTyped ? maskTypedMoney(displayedText, nativeText) : normalizeMoneyText(nativeText);
  };
}
