/** The history in AsyncStorage, as docs/storage.md describes. Callers run one operation at a time. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DocumentCheck } from '../../documents';
import type { Calculation } from '../../explanation';
import { HistoryError } from './historyError';
import {
  type EntryKeys,
  getCalculationKey,
  getCheckKey,
  getSummaryKey,
  groupEntryKeys,
  listEntryKeys,
} from './historyKeys';
import { calculationSchema } from './schemas/calculationSchema';
import { documentCheckSchema } from './schemas/documentCheckSchema';
import { type EntrySummary, entrySummarySchema } from './schemas/entrySummarySchema';
import { parseRecord, serializeRecord } from './storedRecord';

export const MAX_ENTRY_COUNT = 1000;

export interface HistoryEntry extends EntrySummary {
  checkCount: number;
}

interface EntryList {
  entries: HistoryEntry[];
  unreadableEntries: EntryKeys[];
}

export interface EntryContent {
  calculation: Calculation;
  checks: DocumentCheck[];
  unreadableCheckCount: number;
}

async function readEntryKeys(): Promise<Map<string, EntryKeys>> {
  return groupEntryKeys(await AsyncStorage.getAllKeys());
}

async function readTexts(keys: string[]): Promise<(string | null)[]> {
  return keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, text]) => text);
}

/**
 * On iOS, a text whose write failed stays in AsyncStorage's in-memory manifest, and a retry would
 * take it for saved. A failure therefore puts back what the key held before.
 */
async function writeRecord(key: string, data: unknown): Promise<void> {
  const previousText = await AsyncStorage.getItem(key);
  try {
    await AsyncStorage.setItem(key, serializeRecord(data));
  } catch (error) {
    const rollback =
      previousText === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, previousText);
    await rollback.catch(() => undefined);
    throw error;
  }
}

/** Deletes the remains of interrupted saves, which no screen could show or delete. */
async function deleteIncompleteEntries(groups: EntryKeys[]): Promise<void> {
  const keys = groups.filter(({ hasSummary }) => !hasSummary).flatMap(listEntryKeys);
  // A failure here must not hide the list. The next listing retries.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => undefined);
}

/** Reads only the summaries. A corrupt one is reported and left as it is. */
export async function listEntries(): Promise<EntryList> {
  const groups = [...(await readEntryKeys()).values()];
  await deleteIncompleteEntries(groups);

  const completeGroups = groups.filter(({ hasSummary }) => hasSummary);
  const texts = await readTexts(completeGroups.map(({ entryId }) => getSummaryKey(entryId)));
  const entries = completeGroups.flatMap(({ entryId, checkKeys }, index) => {
    const summary = parseRecord(texts[index] ?? null, entrySummarySchema);
    return summary?.id === entryId ? [{ ...summary, checkCount: checkKeys.length }] : [];
  });
  const readableIds = new Set(entries.map(({ id }) => id));
  const unreadableEntries = completeGroups.filter(({ entryId }) => !readableIds.has(entryId));
  return { entries, unreadableEntries };
}

export async function readEntry(entryId: string): Promise<EntryContent> {
  const text = await AsyncStorage.getItem(getCalculationKey(entryId));
  const calculation = parseRecord(text, calculationSchema);
  if (calculation === undefined) throw new HistoryError('unreadable');

  const checkKeys = (await readEntryKeys()).get(entryId)?.checkKeys ?? [];
  const checkTexts = await readTexts(checkKeys);
  const checks = checkTexts.flatMap(
    (checkText) => parseRecord(checkText, documentCheckSchema) ?? [],
  );
  return { calculation, checks, unreadableCheckCount: checkKeys.length - checks.length };
}

export function writeSummary(summary: EntrySummary): Promise<void> {
  return writeRecord(getSummaryKey(summary.id), summary);
}

/** Resolves with false, having written nothing, when storage already holds `calculation.id`. */
export async function createEntry(
  calculation: Calculation,
  summary: EntrySummary,
): Promise<boolean> {
  const groups = await readEntryKeys();
  if (groups.get(calculation.id)?.hasSummary) return false;
  const entryCount = [...groups.values()].filter(({ hasSummary }) => hasSummary).length;
  if (entryCount >= MAX_ENTRY_COUNT) throw new HistoryError('limitReached');

  // The summary goes last: an entry exists only once it is complete.
  await writeRecord(getCalculationKey(calculation.id), calculation);
  await writeSummary(summary);
  return true;
}

export function writeCheck(entryId: string, check: DocumentCheck): Promise<void> {
  return writeRecord(getCheckKey(entryId, check.id), check);
}

/** Deletes the entry with its document checks. */
export async function deleteEntry(entryId: string): Promise<void> {
  const entryKeys = (await readEntryKeys()).get(entryId);
  if (entryKeys) await AsyncStorage.multiRemove(listEntryKeys(entryKeys));
}

/** Deletes every entry whose summary is unreadable, with its document checks. */
export async function deleteUnreadableEntries(): Promise<void> {
  const keys = (await listEntries()).unreadableEntries.flatMap(listEntryKeys);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
