import { getSummaryKey } from '../../src/services/storage/historyKeys';
import { serializeRecord } from '../../src/services/storage/storedRecord';
import fixture from '../fixtures/storage/format-1.json';

/** The records that a release with format 1 wrote, as AsyncStorage holds them. */
export const FORMAT_ONE_RECORDS: Record<string, string> = Object.fromEntries(
  Object.entries(fixture).map(([key, record]) => [key, JSON.stringify(record)]),
);

/** The key of the `recordType` record of the format 1 entry that is labelled `label`. */
export function findFormatOneKey(label: string, recordType: 'summary' | 'calculation') {
  const [summaryKey = ''] =
    Object.entries(FORMAT_ONE_RECORDS).find(([, text]) => text.includes(`"label":"${label}"`)) ??
    [];
  return summaryKey.replace(/summary$/, recordType);
}

/** The summaries of `entryCount` entries, one a day, labelled "Cálculo 1" and so on, newest first. */
export function createSummaryRecords(entryCount: number): Record<string, string> {
  const records = Array.from({ length: entryCount }, (_, index) => {
    const id = `entry-${index}`;
    const createdAt = new Date(2026, 5, 15 - index, 12).toISOString();
    const label = `Cálculo ${index + 1}`;
    const summary = { id, label, type: 'net', net: '4498.49', createdAt, updatedAt: createdAt };
    return [getSummaryKey(id), serializeRecord(summary)];
  });
  return Object.fromEntries(records);
}
