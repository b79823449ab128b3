import { startOfMonth } from 'date-fns/startOfMonth';

import { normalizeText } from '../../documents';
import type { IsoDate } from '../../engine';
import { toLocalIsoDate } from '../../hooks/useCurrentDate';
import type { HistoryEntry } from '../../services/storage/historyStorage';

interface MonthSection {
  /** The first day of the month. */
  key: IsoDate;
  data: HistoryEntry[];
}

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

/** Groups `entries`, which are newest first, by their month on the device's calendar. */
export function groupEntriesByMonth(entries: HistoryEntry[]): MonthSection[] {
  const sections: MonthSection[] = [];
  let monthStartTimestamp = '';
  for (const entry of entries) {
    const section = sections.at(-1);
    if (section && entry.createdAt >= monthStartTimestamp) {
      section.data.push(entry);
    } else {
      const monthStart = startOfMonth(entry.createdAt);
      monthStartTimestamp = monthStart.toISOString();
      sections.push({ key: toLocalIsoDate(monthStart), data: [entry] });
    }
  }
  return sections;
}
