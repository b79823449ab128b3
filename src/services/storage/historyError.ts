/** `limitReached`: too many entries. `diskFull`: no space left. `unreadable`: a corrupt record. */
type HistoryErrorCode = 'limitReached' | 'diskFull' | 'unreadable' | 'failed';

export class HistoryError extends Error {
  constructor(readonly code: HistoryErrorCode) {
    super(`History storage failed with code "${code}"`);
    this.name = 'HistoryError';
  }
}

/** SQLITE_FULL on Android, NSFileWriteOutOfSpaceError on iOS, and the browser's quota error. */
const DISK_FULL_PATTERN = /disk is full|NSCocoaErrorDomain Code=640|quota/i;

/** Classifies anything that a history operation rejected with. */
export function getHistoryErrorCode(error: unknown): HistoryErrorCode {
  if (error instanceof HistoryError) return error.code;
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'failed';
}
