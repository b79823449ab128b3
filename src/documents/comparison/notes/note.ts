/** What to check on one row. */
export interface Note {
  text: string;
  /** The difference has an accepted cause, or follows from another row: it is not a loss of its own. */
  isExplained?: boolean;
}

/** Leaves out each sentence whose condition is false. */
export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
