import type { TextReader } from '../../src/services/textReader/textReader';

/** A reader that resolves with canned lines, or rejects with `outcome` when it is an error. */
export function createFakeTextReader(outcome: string[] | Error = []): TextReader {
  return {
    read: jest.fn(() =>
      outcome instanceof Error ? Promise.reject(outcome) : Promise.resolve(outcome),
    ),
  };
}
