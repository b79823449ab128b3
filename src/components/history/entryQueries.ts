import { isSameMonth } from 'date-fns/isSameMonth';

import { normalizeText } from '../../documents';
import type { HistoryEntry } from '../../services/storage/historyStorage';

/**
 * Returns the function that lists the entries whose label has every word of a query, ignoring case,
 * accents and punctuation.
 */
export function createEntrySearch(entries: HistoryEntry[]): (query: string) => HistoryEntry[] {
  const searchIndex = entries.map((entry) => ({ entry, label: normalizeText(entry.label) }));
  return (query) => {
    const words = normalizeText(query).split(' ');
    return searchIndex
      .filter(({ label }) => words.every((word) => label.includes(word)))
      .map(({ entry }) => entry);
  };
}

/** True when `entry` is the first of its month on the device's calendar. */
export function isFirstOfMonth(
  entry: HistoryEntry,
  previousEntry: HistoryEntry | undefined,
): boolean {
  return previousEntry === undefined || !isSameMonth(entry.createdAt, previousEntry.createdAt);
}
