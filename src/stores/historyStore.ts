import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentCheck } from '../documents';
import type { Calculation } from '../explanation';
import * as storage from '../services/storage/historyStorage';
import type { EntryContent, HistoryEntry } from '../services/storage/historyStorage';

/** A rejected action changes no entry. `getHistoryErrorCode` classifies its error. */
export interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. An entry has the id of its calculation. */
  entries: HistoryEntry[];
  unreadableEntryCount: number;
  /** Newest first, for the entries opened or saved since launch. */
  checksByEntryId: Record<string, DocumentCheck[]>;
  loadEntries: () => Promise<void>;
  openEntry: (entryId: string) => Promise<EntryContent>;
  /** Does nothing when `calculation` is already saved. */
  saveCalculation: (calculation: Calculation, label: string) => Promise<void>;
  /** Also saves `calculation`, as `label`, unless it is already saved. */
  saveDocumentCheck: (
    calculation: Calculation,
    label: string,
    check: DocumentCheck,
  ) => Promise<void>;
  renameEntry: (entry: HistoryEntry, label: string) => Promise<void>;
  deleteEntry: (entryId: string) => Promise<void>;
  deleteUnreadableEntries: () => Promise<void>;
}

function sortNewestFirst<Item extends { createdAt: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export function createHistoryStore(getCurrentDate: () => Date): StoreApi<HistoryState> {
  return createStore<HistoryState>((set, get) => {
    let lastOperation: Promise<unknown> = Promise.resolve();

    /** Runs operations in order, so that a double tap sees the first tap's write. */
    function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
      const result = lastOperation.then(operation);
      lastOperation = result.catch(() => undefined);
      return result;
    }

    function updateEntry(entryId: string, changes: Partial<HistoryEntry>): void {
      set(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
      }));
    }

    function setChecks(entryId: string, checks: DocumentCheck[]): void {
      set({ checksByEntryId: { ...get().checksByEntryId, [entryId]: sortNewestFirst(checks) } });
    }

    async function createEntry(calculation: Calculation, label: string): Promise<void> {
      const { id, input, result } = calculation;
      const createdAt = getCurrentDate().toISOString();
      const summary = {
        id,
        label,
        type: input.type,
        net: result.net,
        createdAt,
        updatedAt: createdAt,
      };
      if (await storage.createEntry(calculation, summary)) {
        set({ entries: sortNewestFirst([{ ...summary, checkCount: 0 }, ...get().entries]) });
      }
    }

    return {
      status: 'loading',
      entries: [],
      unreadableEntryCount: 0,
      checksByEntryId: {},

      loadEntries: () =>
        enqueue(async () => {
          set({ status: 'loading' });
          try {
            const { entries, unreadableEntries } = await storage.listEntries();
            set({
              status: 'ready',
              entries: sortNewestFirst(entries),
              unreadableEntryCount: unreadableEntries.length,
            });
          } catch {
            set({ status: 'failed' });
          }
        }),

      openEntry: (entryId) =>
        enqueue(async () => {
          const content = await storage.readEntry(entryId);
          setChecks(entryId, content.checks);
          return content;
        }),

      saveCalculation: (calculation, label) => enqueue(() => createEntry(calculation, label)),

      saveDocumentCheck: (calculation, label, check) =>
        enqueue(async () => {
          const entryId = calculation.id;
          const savedCheck = { ...check, savedCalcId: entryId };
          await createEntry(calculation, label);
          await storage.writeCheck(entryId, savedCheck);
          const otherChecks = get().checksByEntryId[entryId]?.filter(({ id }) => id !== check.id);
          const checks = [savedCheck, ...(otherChecks ?? [])];
          setChecks(entryId, checks);
          updateEntry(entryId, { checkCount: checks.length });
        }),

      renameEntry: ({ id, type, net, createdAt }, label) =>
        enqueue(async () => {
          const updatedAt = getCurrentDate().toISOString();
          await storage.writeSummary({ id, label, type, net, createdAt, updatedAt });
          updateEntry(id, { label, updatedAt });
        }),

      deleteEntry: (entryId) =>
        enqueue(async () => {
          await storage.deleteEntry(entryId);
          set({ entries: get().entries.filter(({ id }) => id !== entryId) });
          setChecks(entryId, []);
        }),

      deleteUnreadableEntries: () =>
        enqueue(async () => {
          await storage.deleteUnreadableEntries();
          set({ unreadableEntryCount: 0 });
        }),
    };
  });
}
