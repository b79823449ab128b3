import type { CalcInput } from '../engine';
import { useAppNavigation } from './useAppNavigation';

/** Returns the function that goes back to the form under a result, or else opens one with `input`. */
export function useEditCalculation(input: CalcInput): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.getState().routes.at(-2)?.name === 'Calculator') {
      navigation.goBack();
    } else {
      navigation.navigate('Calculator', { type: input.type, prefill: input });
    }
  };
}
