import { guessLabelSection } from './labelRules';
import { normalizeText } from './normalizeText';
import { isPayrollWord } from './payrollVocabulary';

const NAME_FIELD =
  /\b(?:razao social(?:\/nome)?|nome(?! da entidade)(?: d[ao] \w+)?:?|(?:empregad[oa]r?|funcionari[oa]|colaboradora?|trabalhadora?|empresa):)[ :\d]*([a-z ]+)/g;
const WORD_AFTER_NAME = /\b(?:cpf|cnpj|pis|ctps|cargo|funcao|admissao|matricula|salario|data)\b.*/;
const PERSONAL_FIELD =
  /\b(?:nome|razao social|cpf|cnpj|pis|pasep|ctps|cep|endereco|bairro|rua|avenida|ltda|beneficiari[oa]|favorecid[oa])\b|(?:empregad[oa]r?|funcionari[oa]|colaboradora?|trabalhadora?|cargo):/;
/** CPF, CNPJ, PIS, CEP and contract numbers, however punctuated. Dates and laws have no such run. */
const IDENTIFIER = /\d{3}\D?\d{3}\D?\d{2}|\d{5}-\d{3}|\d{3}\.\d{5}/;
/** What follows the label of an alimony line is the beneficiary. */
const ALIMONY_LABEL = /^.*?\bpens\S*(?: alim\S*)?(?: (?:s\/|sobre) ?(?:13\S*|f[eé]rias))?/i;
const MIN_NAME_WORD_LENGTH = 3;
/** A tax ID that was printed or read with spaces. */
const SPACED_IDENTIFIER = /\d{3}(?:[ .-]?\d){7,}/g;
const MASK = '…';
const REPEATED_MASK = /…(?:[ .]+(?:d[aeo]s? |e )?…)+/gi;

/** The normalized words of every name that `lines` give in a labelled field, payroll terms aside. */
export function findNameWords(lines: string[]): Set<string> {
  const names = lines.flatMap((line) =>
    [...normalizeText(line).matchAll(NAME_FIELD)].map(([, name = '']) =>
      name.replace(WORD_AFTER_NAME, ''),
    ),
  );
  return new Set(
    names
      .flatMap((name) => name.split(' '))
      .filter(
        (word) => word.length >= MIN_NAME_WORD_LENGTH && guessLabelSection(word) === undefined,
      ),
  );
}

export function hasPersonalData(text: string): boolean {
  return PERSONAL_FIELD.test(normalizeText(text)) || IDENTIFIER.test(text);
}

/** Cuts the label `text` at its first personal field or identifier, and removes `nameWords`. */
export function redactLabel(text: string, nameWords: Set<string>): string {
  const words = (ALIMONY_LABEL.exec(text)?.[0] ?? text).split(' ');
  const personalIndex = words.findIndex(hasPersonalData);
  return words
    .slice(0, personalIndex === -1 ? undefined : personalIndex)
    .filter(
      (word) =>
        !normalizeText(word)
          .split(/\W/)
          .some((part) => nameWords.has(part)),
    )
    .join(' ');
}

/** Replaces each word of `text` that is not payroll vocabulary, since any of them may be a name. */
export function maskUnknownWords(text: string): string {
  return text
    .replace(SPACED_IDENTIFIER, MASK)
    .replace(/[A-Za-zÀ-ÿ\u0300-\u036f]+/g, (word) =>
      word.length < MIN_NAME_WORD_LENGTH || isPayrollWord(normalizeText(word)) ? word : MASK,
    )
    .replace(REPEATED_MASK, MASK);
}
