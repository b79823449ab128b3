import AsyncStorage from '@react-native-async-storage/async-storage';

import acceptance from '../../test/fixtures/cases/acceptance.json';
import knownFaults from '../../test/fixtures/cases/known-faults.json';
import { createSummaryRecords, FORMAT_ONE_RECORDS } from '../../test/support/historyRecords';
import {
  createCalculation,
  createDocumentCheck,
  getSampleInput,
} from '../../test/support/sampleCalculations';
import { type CalcInput, CALCULATOR_TYPES, validateInput } from '../engine';
import { readEntitlement } from '../services/storage/entitlementStorage';
import { getHistoryErrorCode } from '../services/storage/historyError';
import { getCalculationKey, getCheckKey, getSummaryKey } from '../services/storage/historyKeys';
import { MAX_ENTRY_COUNT } from '../services/storage/historyStorage';
import { createHistoryStore } from './historyStore';

const FIRST = createCalculation(getSampleInput('termination'), { id: 'first' });
const SECOND = createCalculation(getSampleInput('net'), { id: 'second' });
const CHECK = createDocumentCheck(FIRST);

/** Returns the state getter of a newly launched store. */
async function launchHistory() {
  const store = createHistoryStore(() => new Date('2026-06-16T13:00:00.000Z'));
  await store.getState().loadEntries();
  return store.getState;
}

async function launchWithFirstEntry() {
  const getState = await launchHistory();
  await getState().saveCalculation(FIRST, 'First');
  return getState;
}

async function listLabelsAfterRelaunch() {
  return (await launchHistory())().entries.map(({ label }) => label);
}

const getErrorCode = (action: Promise<unknown>) => action.then(() => 'none', getHistoryErrorCode);

describe('format 1', () => {
  beforeEach(() => AsyncStorage.multiSet(Object.entries(FORMAT_ONE_RECORDS)));

  test.each(CALCULATOR_TYPES)('opens its %s entry', async (type) => {
    const getState = await launchHistory();
    const entry = getState().entries.find((candidate) => candidate.type === type);

    const { calculation } = await getState().openEntry(entry?.id ?? '');

    expect(calculation).toMatchObject({ input: { type }, result: { net: entry?.net } });
  });

  test('opens its document check', async () => {
    const getState = await launchHistory();
    const entry = getState().entries.find(({ checkCount }) => checkCount === 1);

    const { checks } = await getState().openEntry(entry?.id ?? '');

    expect(checks).toMatchObject([{ netDifference: '-100.00' }]);
  });

  test('compares its termination with a new document', async () => {
    const getState = await launchHistory();
    const entry = getState().entries.find(({ type }) => type === 'termination');

    const { calculation } = await getState().openEntry(entry?.id ?? '');

    expect(createDocumentCheck(calculation).lines).toEqual(CHECK.lines);
  });

  test('opens its entitlement', async () => {
    expect(await readEntitlement()).toMatchObject({ isPro: true });
  });
});

describe('saving', () => {
  test('reads back every reference case unchanged', async () => {
    const getState = await launchHistory();
    const inputs = [...acceptance.cases, ...knownFaults.cases]
      .map(({ input }) => input as CalcInput)
      .filter((input) => validateInput(input, '2026-12-31').length === 0);

    for (const [index, input] of inputs.entries()) {
      const calculation = createCalculation(input, { id: `case-${index}` });
      await getState().saveCalculation(calculation, 'Case');
      expect((await getState().openEntry(calculation.id)).calculation).toEqual(calculation);
    }
    expect(inputs.length).toBeGreaterThan(acceptance.cases.length);
  });

  test('saves once on a double tap', async () => {
    const getState = await launchHistory();

    await Promise.all([
      getState().saveCalculation(FIRST, 'First tap'),
      getState().saveCalculation(FIRST, 'Second tap'),
    ]);

    expect(getState().entries).toHaveLength(1);
    expect(await listLabelsAfterRelaunch()).toEqual(['First tap']);
  });

  test('refuses an entry beyond the limit', async () => {
    await AsyncStorage.multiSet(Object.entries(createSummaryRecords(MAX_ENTRY_COUNT - 1)));
    const getState = await launchWithFirstEntry();

    expect(await getErrorCode(getState().saveCalculation(SECOND, 'Second'))).toBe('limitReached');
    expect(getState().entries).toHaveLength(MAX_ENTRY_COUNT);
  });
});

describe('document checks', () => {
  test('are saved with their calculation', async () => {
    await (await launchHistory())().saveDocumentCheck(FIRST, 'First', CHECK);

    const { checks } = await (await launchHistory())().openEntry(FIRST.id);

    expect(checks).toEqual([{ ...CHECK, savedCalcId: FIRST.id }]);
  });

  test('keep the label of a calculation that is already saved', async () => {
    const getState = await launchWithFirstEntry();

    await getState().saveDocumentCheck(FIRST, 'Suggested', CHECK);

    expect(getState().entries).toMatchObject([{ label: 'First', checkCount: 1 }]);
  });

  test('are saved once for one id', async () => {
    const getState = await launchHistory();

    await getState().saveDocumentCheck(FIRST, 'First', CHECK);
    await getState().saveDocumentCheck(FIRST, 'First', CHECK);

    expect(getState().checksByEntryId[FIRST.id]).toHaveLength(1);
  });

  test('are deleted with their entry, and nothing else is', async () => {
    const getState = await launchHistory();
    await getState().saveDocumentCheck(FIRST, 'First', CHECK);
    await getState().saveCalculation(SECOND, 'Second');

    await getState().deleteEntry(FIRST.id);

    expect(await AsyncStorage.getAllKeys()).toEqual([
      getCalculationKey(SECOND.id),
      getSummaryKey(SECOND.id),
    ]);
  });
});

describe('a failed write', () => {
  test.each([
    ['database or disk is full (code 13 SQLITE_FULL)', 'diskFull'],
    ['Failed to write value.Error Domain=NSCocoaErrorDomain Code=640 "Sem espaço."', 'diskFull'],
    ['Failed to write value.', 'failed'],
  ])('with "%s" is reported as %s and loses nothing', async (message, expectedCode) => {
    const getState = await launchWithFirstEntry();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error(message));

    expect(await getErrorCode(getState().saveCalculation(SECOND, 'Second'))).toBe(expectedCode);
    expect(getState().entries).toHaveLength(1);
    expect(await listLabelsAfterRelaunch()).toEqual(['First']);
  });

  async function interruptSecondSave() {
    const getState = await launchWithFirstEntry();
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementationOnce((key, text) => AsyncStorage.multiSet([[key, text]]))
      .mockRejectedValueOnce(new Error('Failed to write manifest file.'));
    await expect(getState().saveCalculation(SECOND, 'Second')).rejects.toThrow();
    return getState;
  }

  test('between the two records leaves nothing of the entry after a relaunch', async () => {
    await interruptSecondSave();

    expect(await listLabelsAfterRelaunch()).toEqual(['First']);
    expect(await AsyncStorage.getItem(getCalculationKey(SECOND.id))).toBeNull();
  });

  test('between the two records can be retried', async () => {
    const getState = await interruptSecondSave();

    await getState().saveCalculation(SECOND, 'Second');

    expect(await listLabelsAfterRelaunch()).toContain('Second');
  });

  /** iOS updates its manifest in memory before it writes the manifest file. */
  async function failManifestWrite(key: string, text: string) {
    await AsyncStorage.multiSet([[key, text]]);
    throw new Error('Failed to write manifest file.');
  }

  test('of a summary that stays in the iOS manifest is not taken for saved', async () => {
    const getState = await launchHistory();
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementationOnce((key, text) => AsyncStorage.multiSet([[key, text]]))
      .mockImplementationOnce(failManifestWrite);
    await expect(getState().saveCalculation(FIRST, 'First')).rejects.toThrow();

    await getState().saveCalculation(FIRST, 'First');

    expect(getState().entries).toMatchObject([{ label: 'First' }]);
  });

  test('of a new document check leaves no key in the iOS manifest', async () => {
    const getState = await launchWithFirstEntry();
    jest.mocked(AsyncStorage.setItem).mockImplementationOnce(failManifestWrite);

    await expect(getState().saveDocumentCheck(FIRST, 'First', CHECK)).rejects.toThrow();

    expect(await AsyncStorage.getItem(getCheckKey(FIRST.id, CHECK.id))).toBeNull();
  });

  test('of a new label leaves the old one in the iOS manifest', async () => {
    const getState = await launchWithFirstEntry();
    jest.mocked(AsyncStorage.setItem).mockImplementationOnce(failManifestWrite);

    await expect(getState().renameEntry(getState().entries[0]!, 'Renamed')).rejects.toThrow();

    expect(await listLabelsAfterRelaunch()).toEqual(['First']);
  });

  test('of a new label keeps the entry', async () => {
    const getState = await launchWithFirstEntry();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Failed to write value.'));

    await expect(getState().renameEntry(getState().entries[0]!, 'Renamed')).rejects.toThrow();

    expect(await listLabelsAfterRelaunch()).toEqual(['First']);
  });
});

describe('a corrupt record', () => {
  const CORRUPT_TEXTS = [
    ['truncated JSON', '{"formatVersion":1,"data":{"id":"fir'],
    ['a wrong shape', '{"formatVersion":1,"data":{"id":"first","net":12}}'],
    ['a later format', '{"formatVersion":2,"data":{}}'],
  ];

  test.each(CORRUPT_TEXTS)('with %s hides no other entry', async (_, text) => {
    await (await launchWithFirstEntry())().saveCalculation(SECOND, 'Second');
    await AsyncStorage.setItem(getSummaryKey(FIRST.id), text);

    const getState = await launchHistory();

    expect(getState()).toMatchObject({ entries: [{ label: 'Second' }], unreadableEntryCount: 1 });
  });

  test.each(CORRUPT_TEXTS)('with %s is neither overwritten nor deleted', async (_, text) => {
    await launchWithFirstEntry();
    await AsyncStorage.setItem(getSummaryKey(FIRST.id), text);

    await launchWithFirstEntry();

    expect(await AsyncStorage.getItem(getSummaryKey(FIRST.id))).toBe(text);
    expect(await AsyncStorage.getItem(getCalculationKey(FIRST.id))).not.toBeNull();
  });

  test.each(CORRUPT_TEXTS)('with %s in the calculation fails to open', async (_, text) => {
    const getState = await launchWithFirstEntry();
    await AsyncStorage.setItem(getCalculationKey(FIRST.id), text);

    expect(await getErrorCode(getState().openEntry(FIRST.id))).toBe('unreadable');
  });

  test('in a summary is deleted on request, with its calculation and checks', async () => {
    const getState = await launchHistory();
    await getState().saveDocumentCheck(FIRST, 'First', CHECK);
    await getState().saveCalculation(SECOND, 'Second');
    await AsyncStorage.setItem(getSummaryKey(FIRST.id), '{');

    await (await launchHistory())().deleteUnreadableEntries();

    expect(await AsyncStorage.getAllKeys()).toEqual([
      getCalculationKey(SECOND.id),
      getSummaryKey(SECOND.id),
    ]);
  });

  test('in a document check hides neither the result nor another check', async () => {
    const getState = await launchHistory();
    await getState().saveDocumentCheck(FIRST, 'First', CHECK);
    await AsyncStorage.setItem(getCheckKey(FIRST.id, 'corrupt'), '{');

    expect(await getState().openEntry(FIRST.id)).toMatchObject({
      calculation: { id: FIRST.id },
      checks: [{ id: CHECK.id }],
      unreadableCheckCount: 1,
    });
  });
});
