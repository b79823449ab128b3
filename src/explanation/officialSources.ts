import { ALL_TABLES, type TaxTables } from '../engine';
import type { Language } from '../locales/languages';
import type { LegalLink } from './calcResult';
import { formatDate, formatMoney } from './format';
import { getSourceLink, type SourceId } from './sourceLinks';
import { getTranslator, type Translator } from './translator';

interface OfficialSource extends LegalLink {
  description: string;
}

interface OfficialSourceGroup {
  id: 'labor' | 'taxes' | 'tables' | 'courts';
  title: string;
  sources: OfficialSource[];
}

const GROUPS: readonly { id: OfficialSourceGroup['id']; sourceIds: SourceId[] }[] = [
  {
    id: 'labor',
    sourceIds: [
      'constitution',
      'clt',
      'law12506',
      'law4090',
      'law4749',
      'law8036',
      'law7998',
      'unemploymentFaq',
      'law605',
      'amendment141',
      'decree13173',
    ],
  },
  {
    id: 'taxes',
    sourceIds: ['law8212', 'law8213', 'law11482', 'law9250', 'law7713', 'law9430', 'cosit209'],
  },
  { id: 'tables', sourceIds: ['inssTable', 'incomeTaxTable', 'unemploymentTable'] },
  { id: 'courts', sourceIds: ['tstPrecedent', 'stjPrecedent'] },
];

function listPeriodActs(tables: TaxTables, t: Translator): OfficialSource[] {
  const { year, validFrom, sources, irReductionRule: rule } = tables;
  const acts = [
    { ...sources.minimumWage, description: t.legalSources('tableActs.minimumWage', { year }) },
    {
      ...sources.incomeTax,
      description: t.legalSources('tableActs.incomeTax', { date: formatDate(validFrom) }),
    },
  ];
  if (!rule) return acts;
  const limit = formatMoney(rule.fullExemptUpTo);
  return [
    ...acts,
    { ...rule.source, description: t.legalSources('tableActs.reduction', { limit }) },
  ];
}

/** The acts behind the bundled tables, newest first. Each is described by its first period. */
function listTableActs(t: Translator): OfficialSource[] {
  const acts = ALL_TABLES.flatMap((tables) => listPeriodActs(tables, t));
  return acts.filter((act, index) => acts.slice(index + 1).every(({ url }) => url !== act.url));
}

export function listOfficialSources(language: Language): OfficialSourceGroup[] {
  const t = getTranslator(language);
  return GROUPS.map(({ id, sourceIds }) => ({
    id,
    title: t.legalSources(`groups.${id}`),
    sources: [
      ...sourceIds.map((sourceId) => ({
        ...getSourceLink(sourceId, t),
        description: t.legalSources(`descriptions.${sourceId}`),
      })),
      ...(id === 'tables' ? listTableActs(t) : []),
    ],
  }));
}
