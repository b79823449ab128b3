import { readdirSync } from 'node:fs';

import { addDays } from '../calendar/isoDate';
import { ALL_TABLES, getTables, getUnemploymentTables, LATEST_TABLES } from './tableLookup';

test.each([
  ['2024-02-01', '2024.1'],
  ['2025-04-30', '2025.1'],
  ['2025-05-01', '2025.2'],
  ['2026-01-01', '2026.1'],
])('%s selects the tables %s', (date, version) => {
  expect(getTables(date).version).toBe(version);
});

test('a date after the last period selects the last tables', () => {
  expect(getTables(addDays(LATEST_TABLES.validUntil, 1))).toBe(LATEST_TABLES);
});

test('a date before the first period is refused', () => {
  expect(() => getTables('2024-01-31')).toThrow(RangeError);
});

test("a year's unemployment table starts on 11 January", () => {
  expect(['2026-01-10', '2026-01-11'].map((date) => getUnemploymentTables(date).year)).toEqual([
    2025, 2026,
  ]);
});

test('every JSON file is registered and named after its first month', () => {
  const fileNames = readdirSync(__dirname).filter((name) => name.endsWith('.json'));

  expect(ALL_TABLES.map(({ validFrom }) => `${validFrom.slice(0, 7)}.json`).sort()).toEqual(
    fileNames.sort(),
  );
});

test('the periods have no gap or overlap', () => {
  const startDates = ALL_TABLES.slice(0, -1).map(({ validFrom }) => validFrom);

  expect(ALL_TABLES.slice(1).map(({ validUntil }) => addDays(validUntil, 1))).toEqual(startDates);
});

test('the versions are unique', () => {
  expect(new Set(ALL_TABLES.map(({ version }) => version)).size).toBe(ALL_TABLES.length);
});

describe.each(ALL_TABLES)('tables $version', (tables) => {
  test('the version starts with the year', () => {
    expect(tables.version).toMatch(new RegExp(`^${tables.year}\\.\\d+$`));
  });

  test('every amount has two decimal places', () => {
    const amountPattern =
      /"(?:upTo|deduct|fixed|quota|payLimit|minimumWage|\w+(?:Deduction|Discount|Reduction|UpTo|Constant|Ceiling))":"([^"]*)"/g;

    for (const [, amount] of JSON.stringify(tables).matchAll(amountPattern))
      expect(amount).toMatch(/^\d+\.\d\d$/);
  });

  test('the first INSS bracket ends at the minimum wage', () => {
    expect(tables.inssBrackets[0]?.upTo).toBe(tables.minimumWage);
  });

  test('the income tax is continuous between brackets', () => {
    tables.irBrackets.slice(1).forEach((upper, index) => {
      const lower = tables.irBrackets[index];
      const limit = Number(lower?.upTo);
      const taxBelow = limit * Number(lower?.rate) - Number(lower?.deduct);

      expect(Math.abs(limit * Number(upper.rate) - Number(upper.deduct) - taxBelow)).toBeLessThan(
        0.01,
      );
    });
  });

  test('the unemployment brackets lead to the ceiling', () => {
    const [first, second] = tables.unemploymentBrackets;
    const firstAmount = Number(first?.upTo) * Number(first?.rate);
    const secondAmount = (Number(second?.upTo) - Number(first?.upTo)) * Number(second?.rate);

    expect(firstAmount).toBeCloseTo(Number(second?.fixed), 1);
    expect(firstAmount + secondAmount).toBeCloseTo(Number(tables.unemploymentCeiling), 1);
  });
});
