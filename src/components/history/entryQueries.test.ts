import type { HistoryEntry } from '../../services/storage/historyStorage';
import { createEntrySearch, isFirstOfMonth } from './entryQueries';

function createEntry(label: string, date = new Date(2026, 5, 16)): HistoryEntry {
  const createdAt = date.toISOString();
  return {
    id: label,
    label,
    type: 'net',
    net: '1.00',
    createdAt,
    updatedAt: createdAt,
    checkCount: 0,
  };
}

describe('createEntrySearch', () => {
  const entries = ['Saída da loja', 'FÉRIAS da Conceição', '13º (2026)'].map((label) =>
    createEntry(label),
  );

  test.each([
    ['saida', ['Saída da loja']],
    ['SAÍDA', ['Saída da loja']],
    ['conceicao ferias', ['FÉRIAS da Conceição']],
    ['(20', ['13º (2026)']],
    ['padaria', []],
    ['  ', ['Saída da loja', 'FÉRIAS da Conceição', '13º (2026)']],
  ])('"%s" finds %j', (query, expectedLabels) => {
    expect(createEntrySearch(entries)(query).map(({ label }) => label)).toEqual(expectedLabels);
  });
});

test('isFirstOfMonth splits at local midnight and by year', () => {
  const entries = [
    createEntry('a', new Date(2026, 6, 1, 0, 0)),
    createEntry('b', new Date(2026, 5, 30, 23, 59)),
    createEntry('c', new Date(2026, 5, 1)),
    createEntry('d', new Date(2025, 5, 15)),
  ];

  expect(entries.map((entry, index) => isFirstOfMonth(entry, entries[index - 1]))).toEqual([
    true,
    true,
    false,
    true,
  ]);
});
