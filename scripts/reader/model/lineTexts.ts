import { normalizeText } from '../../../src/documents/parsing/normalizeText';
import { isPayrollWord } from '../../../src/documents/parsing/payrollVocabulary';
import { formatCentavos } from '../generator/content';
import type { Random } from '../generator/random';

export interface Vocabulary {
  generalWords: string[];
  payrollWords: string[];
}

/** The words that most decide how a line is parsed, with the abbreviations that documents print. */
const FREQUENT_WORDS = `
  13º 13° 1/3 s/ de de de do da e a em sobre Total Totais Valor Líquido Bruto Proventos Vencimentos
  Descontos Deduções Créditos Débitos Verbas Rescisórias Rubrica Cód. Código Descrição Ref. Qtde
  Referência Salário Saldo Férias Aviso Prévio Aviso-Prévio Indenizado Proporcional Proporcionais
  Vencidas Terço Horas Extras Adicional Adic. Adiantamento Previdência Social INSS IRRF FGTS DSR CLT
  Art. § Admissão Afastamento Demissão Data Causa justa Base receber CPF CNPJ Nome avos dias 1ª nº
  I.N.S.S. I.R.R.F. D.S.R. 13o 13O`
  .trim()
  .split(/\s+/);

const capitalizeWord = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** `dictionary` holds Portuguese words in any case. */
export function createVocabulary(dictionary: string[]): Vocabulary {
  const generalWords = dictionary.filter((word) => /^\p{Ll}{2,13}$/u.test(word));
  return {
    generalWords,
    payrollWords: generalWords.filter(
      (word) => word.length > 3 && isPayrollWord(normalizeText(word)),
    ),
  };
}

/** The words that the model prefers where the pixels allow, in each case that documents use. */
export function listPreferredWords({ payrollWords }: Vocabulary): string[] {
  return [...payrollWords, ...FREQUENT_WORDS.filter((word) => /^\p{L}+$/u.test(word))]
    .flatMap((word) => [word, word.normalize('NFD').replace(/\p{M}/gu, '')])
    .flatMap((word) => [word.toLowerCase(), word.toUpperCase(), capitalizeWord(word)]);
}

/** Replaces each `#` with a digit. Digits are uniform, so the model cannot learn to guess one. */
const fillDigits = (random: Random, pattern: string): string =>
  pattern.replace(/#/g, () => random.pickOne([...'0123456789']));

function createAmount(random: Random): string {
  const centavos = Math.round(10 ** random.getNumber(1.7, 7.2));
  const number = formatCentavos(random.getBoolean(0.06) ? 0 : centavos);
  if (random.getBoolean(0.7)) return number;
  return random
    .pickOne([
      ...['R$ @', 'R$ @', 'R$ @', 'R$ @', 'R$ @', 'R$@', '-@', '-@', '@-', '(@)', '-R$ @', 'R$ -@'],
      ...['@ D', '@ C', '@D', '@C', '@ P', '@+', '@ -', '@ +'],
    ])
    .replace('@', random.getBoolean(0.1) ? number.replaceAll('.', '') : number);
}

function createCode(random: Random): string {
  const patterns = [
    '##',
    '##',
    '##',
    '1##',
    '###',
    '0###',
    '0###',
    '####',
    '00###',
    '##.#',
    '11#.#',
  ];
  return fillDigits(random, random.pickOne(patterns));
}

function createQuantity(random: Random): string {
  const patterns = [
    ...['##/##/20##', '##/##/20##', '##/##/##', '#/12', '1#/12', '##/dias', '##%', '1##%', '##'],
    ...['#0%', '#0%', '100%', '#,##%'],
    ...['#', '##,##', '###:##', '###.###.###-##', '##.###/000#-##', 'SJ#', '(%)', '__/12', '-'],
  ];
  return fillDigits(random, random.pickOne(patterns));
}

function createWord(random: Random, { generalWords, payrollWords }: Vocabulary): string {
  if (random.getBoolean(0.13)) return createQuantity(random);
  const words = random.pickOne([
    FREQUENT_WORDS,
    FREQUENT_WORDS,
    payrollWords,
    payrollWords,
    generalWords,
  ]);
  const word = random.pickOne(words);
  const isCapitalized = word.length > 3 && random.getBoolean(0.7);
  const casedWord = isCapitalized ? capitalizeWord(word) : word;
  if (random.getBoolean(0.85)) return casedWord;
  return random.pickOne(['@.', '@.', '@:', '@,', '(@', '@)', '(@)', '@ -']).replace('@', casedWord);
}

function createLabel(random: Random, vocabulary: Vocabulary): string {
  const label = Array.from({ length: random.pickOne([1, 1, 2, 2, 3, 4]) }, () =>
    createWord(random, vocabulary),
  )
    .join(random.getBoolean(0.93) ? ' ' : random.pickOne(['-', '/']))
    .replace(/^[-_ ]+|[- ]+$/g, '');
  return random.getBoolean(0.35) ? label.toUpperCase() : label;
}

/** The text of one box of a termination document: an amount, a code, a quantity or a label. */
export function createLineText(random: Random, vocabulary: Vocabulary): string {
  const share = random.getNumber(0, 1);
  if (share < 0.36) return createAmount(random);
  if (share < 0.43) return createCode(random);
  if (share < 0.47) return createQuantity(random);
  const label = createLabel(random, vocabulary);
  if (share < 0.72) return createCode(random) + random.pickOne([' ', ' ', ' ', ' - ']) + label;
  return share < 0.76 ? `${label} ${createAmount(random)}` : label;
}

/** What the model should read for `text`. Segmentation leaves small final marks out of a box. */
export const trimFinalMarks = (text: string): string => text.replace(/[.,:]+$/, '');

/** Spells `text` in the model's character set. */
export const transcribeText = (text: string): string =>
  trimFinalMarks(text).replaceAll('°', 'º').replaceAll('_', '');
