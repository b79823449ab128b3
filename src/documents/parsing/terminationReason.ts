import type { TerminationReason } from '../../engine';

type ReasonPatterns = [RegExp, TerminationReason][];

const REASON_LABEL =
  /causa d[aeo] (?:afastamento|rescisao)|\bmotivo|tipo de (?:rescisao|deslig)|causa:/;

/** The first pattern that matches wins. */
const REASON_WORDINGS: ReasonPatterns = [
  [/indireta/, 'indirectDismissal'],
  [/\bacordo\b|\b484\b|consensual/, 'agreement'],
  [/antecipad.*(?:empregado\b|pedido)|pedido.*antecipad/, 'fixedTermEarlyByEmployee'],
  [/antecipad/, 'fixedTermEarlyByEmployer'],
  [/pedido|iniciativa do empregado\b|pelo empregado\b/, 'resignation'],
  [/\b(?:sem|s\/) ?justa|imotivad/, 'withoutCause'],
  [/(?:por|com|c\/|:) ?justa causa/, 'justCause'],
  [/experiencia/, 'probationEnd'],
  [/extincao normal|termino d[eo] contrato|prazo determinado/, 'fixedTermEnd'],
];

const REASON_CODES: ReasonPatterns = [
  [/\bsj2\b/, 'withoutCause'],
  [/\bjc2\b/, 'justCause'],
  [/\bsj[1il]\b/, 'resignation'],
  [/\bra2\b/, 'fixedTermEarlyByEmployer'],
  [/\bra[1l]\b/, 'fixedTermEarlyByEmployee'],
  [/\bpd[0o]\b/, 'fixedTermEnd'],
  [/\br[i1l]2\b/, 'indirectDismissal'],
];

function matchReason(patterns: ReasonPatterns, text: string): TerminationReason | undefined {
  return patterns.find(([pattern]) => pattern.test(text))?.[1];
}

/** Prefers the cause in words (field 22) to its code (field 27), which OCR often misreads. */
export function findReason(normalizedLines: string[]): TerminationReason | undefined {
  const index = normalizedLines.findIndex((line) => REASON_LABEL.test(line));
  const [fieldLine = '', nextLine = ''] = index === -1 ? [] : normalizedLines.slice(index);
  return (
    matchReason(REASON_WORDINGS, fieldLine.slice(fieldLine.search(REASON_LABEL))) ??
    matchReason(REASON_WORDINGS, nextLine) ??
    matchReason(REASON_CODES, normalizedLines.join(' '))
  );
}
