/** `limitReached`: too many entries. `diskFull`: no space left. `unreadable`: a corrupt record. */
export type HistoryErrorCode = 'limitReached' | 'diskFull' | 'unreadable' | 'failed';

export class HistoryError extends Error {
  constructor(readonly code: HistoryErrorCode) {
    super(`History storage failed with code "${code}"`);
    this.name = 'HistoryError';
  }
}

/** SQLite's message on Android, and the browser's in the preview. iOS gives no cause. */
const DISK_FULL_PATTERN = /disk is full|quota/i;

/** Classifies anything that a history operation rejected with. */
export function getHistoryErrorCode(error: unknown): HistoryErrorCode {
  if (error instanceof HistoryError) return error.code;
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'failed';
}
