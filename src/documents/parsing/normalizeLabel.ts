import { normalizeText } from './normalizeText';

/** Words that OCR errors are corrected to. `premio` and `termo` keep their neighbors apart. */
const KEYWORDS = (
  'adiantamento admissao afastamento aviso bruto comissoes consignado decimo deducoes desconto ' +
  'descontos emprestimo extras familia ferias gratificacao horas imposto indenizado insalubridade ' +
  'liquido noturno pensao periculosidade premio previdencia previo proporcionais proporcional ' +
  'proventos remuneracao rescisorio salario saldo social terceiro terco termo totais total vencidas vencimentos'
).split(' ');

const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

function isWithinEditDistance(first: string, second: string, distance: number): boolean {
  if (Math.abs(first.length - second.length) > distance) return false;
  if (first === '' || second === '') return true;
  if (first[0] === second[0])
    return isWithinEditDistance(first.slice(1), second.slice(1), distance);
  return (
    distance > 0 &&
    (isWithinEditDistance(first.slice(1), second.slice(1), distance - 1) ||
      isWithinEditDistance(first.slice(1), second, distance - 1) ||
      isWithinEditDistance(first, second.slice(1), distance - 1))
  );
}

function correctWord(word: string): string {
  if (word.length < MIN_CORRECTED_LENGTH || KEYWORDS.includes(word)) return word;
  const distance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  return KEYWORDS.find((keyword) => isWithinEditDistance(word, keyword, distance)) ?? word;
}

/** `normalizeText`, with OCR errors in payroll keywords corrected. */
export function normalizeLabel(label: string): string {
  return normalizeText(label)
    .replace(/\b[il1] ?n ?[s5] ?[s5](?![a-z])/g, 'inss')
    .replace(/\b[il1] ?r ?[rp]? ?f(?![a-z])/g, 'irrf')
    .replace(/\b[il]3\b/g, '13')
    .replace(/\b(total|valor)(?=d[aeo]s?\b|liq|bruto|resc)/, '$1 ')
    .replace(/\b[a-z0-9]*[a-z]{2}[a-z0-9]*/g, (word) =>
      word.startsWith('13') ? word : correctWord(word),
    );
}
