const PREFIX = 'history';

export const getSummaryKey = (entryId: string): string => `${PREFIX}/${entryId}/summary`;

export const getCalculationKey = (entryId: string): string => `${PREFIX}/${entryId}/calculation`;

export const getCheckKey = (entryId: string, checkId: string): string =>
  `${PREFIX}/${entryId}/check/${checkId}`;

/** The keys that storage holds for one history entry. */
export interface EntryKeys {
  entryId: string;
  /** False for the remains of an interrupted save. */
  hasSummary: boolean;
  checkKeys: string[];
}

/** Groups the history keys among `keys` by entry id. */
export function groupEntryKeys(keys: readonly string[]): Map<string, EntryKeys> {
  const groups = new Map<string, EntryKeys>();
  for (const key of keys) {
    const [prefix, entryId, recordType] = key.split('/');
    if (prefix !== PREFIX || entryId === undefined) continue;
    const group = groups.get(entryId) ?? { entryId, hasSummary: false, checkKeys: [] };
    if (recordType === 'summary') group.hasSummary = true;
    if (recordType === 'check') group.checkKeys.push(key);
    groups.set(entryId, group);
  }
  return groups;
}

export function listEntryKeys({ entryId, checkKeys }: EntryKeys): string[] {
  return [getSummaryKey(entryId), getCalculationKey(entryId), ...checkKeys];
}
