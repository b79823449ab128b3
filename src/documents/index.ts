export { compareDocument, isReadingDoubtful } from './comparison/compareDocument';
export { canAcknowledge } from './comparison/docLines';
export * from './comparison/recalculation';
export * from './documentCheck';
export * from './documentItems';
export * from './parsing/checkTotals';
export { getLineLabel } from './parsing/pairs';
export * from './parsing/parsedDocument';
export { parseDocumentLines } from './parsing/parseDocumentLines';
