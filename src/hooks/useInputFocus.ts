import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Whether an input has focus, and the handlers that track it. They also call those given. */
export function useInputFocus({ onFocus, onBlur }: FocusHandlers): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  return [
    isFocused,
    {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        onBlur?.(event);
        setIsFocused(false);
      },
    },
  ];
}
