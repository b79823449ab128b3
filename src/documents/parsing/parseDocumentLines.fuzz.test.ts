import * as fc from 'fast-check';

import { SHORT_NOTICE_FORM_LINES } from '../../../test/fixtures/documentLines';
import { checkTotals } from './checkTotals';
import { parseDocumentLines } from './parseDocumentLines';

const RUN_OPTIONS = { seed: 20260615, numRuns: 300 };
const FORM_TEXT = SHORT_NOTICE_FORM_LINES.join('\n');

const wordArbitrary = fc.oneof(fc.constantFrom(...FORM_TEXT.split(/\s/)), fc.string());
const lineArbitrary = fc.array(wordArbitrary).map((words) => words.join(' '));

/** The form with up to eight characters replaced or dropped, as OCR would. */
const damagedFormArbitrary = fc
  .array(fc.tuple(fc.nat(FORM_TEXT.length - 1), fc.constantFrom(...'0138OlS.,| ?', '')), {
    maxLength: 8,
  })
  .map((edits) => {
    const characters = [...FORM_TEXT];
    for (const [index, character] of edits) characters[index] = character;
    return characters.join('').split('\n');
  });

test('any text gives well-formed values', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary), (textLines) => {
      for (const { value } of parseDocumentLines(textLines).lines) {
        expect(value ?? '0.00').toMatch(/^(0|[1-9]\d*)\.\d\d$/);
      }
    }),
    RUN_OPTIONS,
  );
});

test('any amount is read back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), (centavos) => {
      const amount = (centavos / 100).toLocaleString('pt-BR', { minimumFractionDigits: 2 });
      const { lines } = parseDocumentLines([`56.1 Horas Extras 10,50 horas a 50% ${amount}`]);
      expect(lines).toMatchObject([{ value: (centavos / 100).toFixed(2) }]);
    }),
    RUN_OPTIONS,
  );
});

test('a damaged form is confirmed only when every value is right', () => {
  const getValues = (textLines: string[]) =>
    parseDocumentLines(textLines).lines.flatMap(({ value }) => value ?? []);
  fc.assert(
    fc.property(damagedFormArbitrary, (textLines) => {
      const { lines, totals } = parseDocumentLines(textLines);
      fc.pre(checkTotals(lines, totals).status === 'confirmed');
      expect(getValues(textLines)).toEqual(getValues(SHORT_NOTICE_FORM_LINES));
    }),
    RUN_OPTIONS,
  );
});

test('a damaged form leaks no personal data', () => {
  fc.assert(
    fc.property(damagedFormArbitrary, (textLines) => {
      expect(JSON.stringify(parseDocumentLines(textLines))).not.toMatch(
        /JOANA|PEREIRA|QUINTELA|AURORA|ACÁCIAS|456|678/,
      );
    }),
    RUN_OPTIONS,
  );
});
