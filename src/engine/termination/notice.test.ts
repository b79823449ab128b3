import official from '../../../test/fixtures/cases/official.json';
import { calculateServiceLength } from '../calendar/serviceLength';
import { calculateNoticeDays } from './notice';

test.each(official.noticeDays.cases)(
  "eSocial's example from $input.hireDate to $input.endDate",
  ({ input, expected }) => {
    const { years } = calculateServiceLength(input.hireDate, input.endDate);

    expect(calculateNoticeDays(years)).toBe(expected.noticeDays);
  },
);

test.each([
  [19, 87],
  [20, 90],
  [35, 90],
])('%i years earn %i days', (years, expected) => {
  expect(calculateNoticeDays(years)).toBe(expected);
});
