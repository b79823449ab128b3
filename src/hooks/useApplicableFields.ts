import { getApplicableTerminationFields, type TerminationField } from '../engine';
import { readTerminationFields } from '../forms/readInput';
import { useFormSelector } from './useFormSelector';

/** Returns the function that tells whether a termination field can change the current result. */
export function useApplicableFields(): (name: TerminationField) => boolean {
  const names = useFormSelector((values) => [
    ...getApplicableTerminationFields(readTerminationFields(values)),
  ]);
  return (name) => names.includes(name);
}
