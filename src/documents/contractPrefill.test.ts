import { createContractPrefill } from './contractPrefill';

test.each([
  ['2026-05-16', 'worked'],
  ['2026-06-15', undefined],
])('a notice given on %s for 2026-06-15 prefills the mode %s', (noticeDate, noticeMode) => {
  expect(createContractPrefill({ noticeDate, endDate: '2026-06-15' })).toMatchObject({
    noticeMode,
  });
});
