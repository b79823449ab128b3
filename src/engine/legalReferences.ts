export type LegalActId =
  | 'constitution'
  | 'clt'
  | 'law605'
  | 'law4090'
  | 'law4749'
  | 'law7713'
  | 'law7998'
  | 'law8036'
  | 'law8212'
  | 'law8213'
  | 'law9250'
  | 'law9430'
  | 'law11482'
  | 'law12506'
  | 'cosit209'
  | 'tstPrecedent'
  | 'stjPrecedent';

/**
 * `act`, `act:article`, or `act:article:part`, where `part` is a paragraph number or a Roman
 * numeral: `clt:487:1`, `constitution:7:XVII`. A precedent has its number in place of the article.
 */
export type LegalReferenceId = LegalActId | `${LegalActId}:${string}`;
