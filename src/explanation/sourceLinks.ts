import type { LegalActId } from '../engine';
import type { LegalLink } from './calcResult';
import type { Translator } from './translator';

const PLANALTO = 'https://www.planalto.gov.br/ccivil_03/';

/** Official pages that no result cites by article. */
type ExtraSourceId =
  | 'amendment141'
  | 'decree13173'
  | 'inssTable'
  | 'incomeTaxTable'
  | 'unemploymentTable'
  | 'unemploymentFaq';

export type SourceId = LegalActId | ExtraSourceId;

const SOURCE_URLS: Readonly<Record<SourceId, string>> = {
  constitution: `${PLANALTO}constituicao/constituicao.htm`,
  amendment141: `${PLANALTO}constituicao/emendas/emc/emc141.htm`,
  decree13173: `${PLANALTO}_ato2023-2026/2026/decreto/D13173.htm`,
  clt: `${PLANALTO}decreto-lei/del5452compilado.htm`,
  law605: `${PLANALTO}leis/l0605.htm`,
  law4090: `${PLANALTO}leis/l4090.htm`,
  law4749: `${PLANALTO}leis/l4749.htm`,
  law7713: `${PLANALTO}leis/L7713compilada.htm`,
  law7998: `${PLANALTO}leis/l7998.htm`,
  law8036: `${PLANALTO}leis/l8036consol.htm`,
  law8212: `${PLANALTO}leis/l8212cons.htm`,
  law8213: `${PLANALTO}leis/L8213compilado.htm`,
  law9250: `${PLANALTO}leis/l9250.htm`,
  law9430: `${PLANALTO}leis/L9430compilada.htm`,
  law11482: `${PLANALTO}_ato2007-2010/2007/lei/l11482.htm`,
  law12506: `${PLANALTO}_ato2011-2014/2011/lei/l12506.htm`,
  cosit209:
    'https://normas.receita.fazenda.gov.br/sijut2consulta/anexoOutros.action?idArquivoBinario=64080',
  tstPrecedent: 'https://jurisprudencia.tst.jus.br',
  stjPrecedent: 'https://www.stj.jus.br/docs_internet/SumulasSTJ.pdf',
  inssTable:
    'https://www.gov.br/inss/pt-br/direitos-e-deveres/inscricao-e-contribuicao/tabela-de-contribuicao-mensal',
  incomeTaxTable:
    'https://www.gov.br/receitafederal/pt-br/assuntos/meu-imposto-de-renda/tabelas/2026',
  unemploymentTable:
    'https://portalfat.mte.gov.br/mte-reajusta-valores-do-beneficio-seguro-desemprego/',
  unemploymentFaq: 'https://www.gov.br/pt-br/temas/perguntas-frequentes-seguro-desemprego',
};

/** Citations that are the same in every language. The other sources have a translated name. */
const CITATIONS = {
  amendment141: 'EC 141/2026',
  decree13173: 'Decreto 13.173/2026',
  clt: 'CLT',
  law605: 'Lei 605/1949',
  law4090: 'Lei 4.090/1962',
  law4749: 'Lei 4.749/1965',
  law7713: 'Lei 7.713/1988',
  law7998: 'Lei 7.998/1990',
  law8036: 'Lei 8.036/1990',
  law8212: 'Lei 8.212/1991',
  law8213: 'Lei 8.213/1991',
  law9250: 'Lei 9.250/1995',
  law9430: 'Lei 9.430/1996',
  law11482: 'Lei 11.482/2007',
  law12506: 'Lei 12.506/2011',
  cosit209: 'Solução de Consulta Cosit 209/2021',
} satisfies Partial<Record<SourceId, string>>;

function hasCitation(id: SourceId): id is keyof typeof CITATIONS {
  return id in CITATIONS;
}

export function getSourceLink(id: SourceId, t: Translator): LegalLink {
  return {
    label: hasCitation(id) ? CITATIONS[id] : t.legalSources(`labels.${id}`),
    url: SOURCE_URLS[id],
  };
}
