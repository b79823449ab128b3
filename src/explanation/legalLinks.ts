import type { LegalActId, LegalReferenceId } from '../engine';
import type { LegalLink } from './calcResult';
import { getSourceLink } from './sourceLinks';
import type { Translator } from './translator';

const COURTS: Partial<Record<LegalActId, string>> = { tstPrecedent: 'TST', stjPrecedent: 'STJ' };

/** Brazilian law numbers its first nine articles and paragraphs with ordinals: 3º-A, but 10. */
function formatProvisionNumber(number: string): string {
  return parseInt(number, 10) < 10 ? `${number.charAt(0)}º${number.slice(1)}` : number;
}

function formatPart(part: string): string {
  return /^\d/.test(part) ? `§ ${formatProvisionNumber(part)}` : part;
}

function createLegalLink(reference: LegalReferenceId, t: Translator): LegalLink {
  const [act, article, part] = reference.split(':') as [LegalActId, string?, string?];
  const { label, url } = getSourceLink(act, t);
  if (article === undefined) return { label, url };
  const court = COURTS[act];
  if (court) return { label: t.legalSources('precedent', { number: article, court }), url };
  const articleLabel = `${label}, art. ${formatProvisionNumber(article)}`;
  return { label: part ? `${articleLabel}, ${formatPart(part)}` : articleLabel, url };
}

export function createLegalLinks(references: LegalReferenceId[], t: Translator): LegalLink[] {
  return references.map((reference) => createLegalLink(reference, t));
}
