import { isSameMonth } from 'date-fns/isSameMonth';

import { normalizeText } from '../../documents';
import type { HistoryEntry } from '../../services/storage/historyStorage';

/** The entries whose label has every word of `query`, ignoring case, accents and punctuation. */
export function searchEntries(entries: HistoryEntry[], query: string): HistoryEntry[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return entries;
  const words = normalizedQuery.split(' ');
  return entries.filter(({ label }) => {
    const normalizedLabel = normalizeText(label);
    return words.every((word) => normalizedLabel.includes(word));
  });
}

/** True when `entry` is the first of its month on the device's calendar. */
export function isFirstOfMonth(
  entry: HistoryEntry,
  previousEntry: HistoryEntry | undefined,
): boolean {
  return previousEntry === undefined || !isSameMonth(entry.createdAt, previousEntry.createdAt);
}
