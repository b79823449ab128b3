import type { Reading } from '../documents';
import type { CalcInput } from '../engine';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns the function that goes back to the form under the screen, or else opens one with `input`.
 * With a `reading`, that form leads to a new comparison.
 */
export function useEditCalculation(input: CalcInput, reading?: Reading): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.getState().routes.at(-2)?.name === 'Calculator') {
      navigation.goBack();
    } else {
      navigation.navigate('Calculator', {
        type: input.type,
        prefill: input,
        reading,
        isEditing: true,
      });
    }
  };
}
