import type { DocumentItemId, DocumentSection } from '../documentItems';

export interface LabelRule {
  /** All of them must match the normalized label. */
  patterns: RegExp[];
  /** Null for a label that is clear and is none of the calculated items. */
  itemId: DocumentItemId | null;
  /** Items that the label could also mean when cut short. The form's code chooses among them. */
  alternatives?: DocumentItemId[];
}

/** OCR reads the `º` of `13º` as a letter or a digit. `13/dias` and `13 horas` are quantities. */
const THIRTEENTH = /(?:^|[^\d/]|[a-z]\/)13[o029]?(?![\d/%:]| ?(?:dias|h))|decimo|dec terc|natalin/;
const NOTICE = /\baviso|\bav (?:prev|ind)|\bapi\b|\ba p (?:i\b|ind)|\b12 ?506\b/;
const VACATION = /\bfer(?:ias)?\b/;
const THIRD =
  /(?:^|[^\d/]|[a-z]\/)1\/3(?![\d/])|\bterco\b|^(?:13|33(?: 33)?%|adicional) (?:de |s\/ ?)?ferias|constituc/;
export const INCLUDED_THIRD = /fer.*(?:\+|\b(?:c\/|com|e|mais)) ?(?:1\/3|terco)/;
const WITHOUT_INCLUDED_THIRD = new RegExp(`^(?!.*${INCLUDED_THIRD.source})`);
const INSS = /\binss|\bprev\w* soc|(?:\bprevidencia|contrib\w* previd\w*)\b(?! (?:priv|compl))/;
const INCOME_TAX = /\birrf|\bi ?r\b|\bimp\w* (?:de |sobre a |s\/ ?)?renda/;
const ADVANCE = /\badiant|\badi?a?n?to\b|\badt\b|\bantecipacao/;
/** Field 99 of the form, which pays back the deductions that exceed the earnings. */
export const NEGATIVE_BALANCE = /ajuste|saldo (?:dev|neg)|insuficien|estouro/;
export const ABSENCE = /\bfaltas?\b|\batrasos?\b|\bdsr\b/;
/** Pay that is none of the calculated items, and that may be taxed with the salary. */
export const BONUS =
  /gratif|gorjeta|premio|bonus|bonific|quebra|matern|[aiq]u?enio|tempo de serv|diferenca/;
const REFUND = /reembols|devolu|restitui|ressarc|estorno/;

/** The first rule that matches wins. */
const EARNING_RULES: LabelRule[] = [
  { patterns: [REFUND], itemId: null },
  { patterns: [NEGATIVE_BALANCE], itemId: null },
  { patterns: [/arredond/], itemId: null },
  { patterns: [/banco de horas|sobreaviso|horas (?:de )?sobre aviso/], itemId: 'finalMonthExtras' },
  { patterns: [/\b477\b|multa.*atraso/], itemId: 'latePaymentFine' },
  {
    patterns: [/\b479\b|(?:\bind|multa).*(?:antecip|quebra|term\w* (?:de )?contr|experiencia)/],
    itemId: 'earlyTerminationIndemnity',
  },
  { patterns: [/multa.*(?:fgts|\b[24]0\b|rescis)|fgts.*(?:multa|\b[24]0\b)/], itemId: 'fgtsFine' },
  { patterns: [/\bsal\w* fam/], itemId: 'familyAllowance' },
  {
    patterns: [/\b(?:saldo|sldo?|sdo) (?!(?:de )?(?:13 sal|ferias)).*\bsal/],
    itemId: 'salaryBalance',
  },
  { patterns: [THIRD, WITHOUT_INCLUDED_THIRD], itemId: 'vacationThird' },
  { patterns: [VACATION, NOTICE], itemId: 'vacationOnNotice' },
  { patterns: [VACATION, /\bdobr/], itemId: 'overdueVacation' },
  {
    patterns: [VACATION, /\bvenc|integra|nao gozad|adquirid|simples/],
    itemId: 'accruedVacation',
    alternatives: ['overdueVacation'],
  },
  { patterns: [VACATION, /\bprop/], itemId: 'proportionalVacation' },
  { patterns: [VACATION, /\b1\/12\b.*\bind|projec/], itemId: 'vacationOnNotice' },
  {
    patterns: [VACATION],
    itemId: 'proportionalVacation',
    alternatives: ['accruedVacation', 'overdueVacation', 'vacationOnNotice', 'vacationThird'],
  },
  { patterns: [THIRTEENTH, /\bexerc|anterior/], itemId: null },
  { patterns: [THIRTEENTH, NOTICE], itemId: 'thirteenthOnNotice' },
  { patterns: [THIRTEENTH, /\bprop/], itemId: 'thirteenthSalary' },
  { patterns: [THIRTEENTH, /\bind|projec/], itemId: 'thirteenthOnNotice' },
  { patterns: [THIRTEENTH], itemId: 'thirteenthSalary', alternatives: ['thirteenthOnNotice'] },
  { patterns: [/aviso (?:previo )?trab/], itemId: 'salaryBalance', alternatives: ['noticePay'] },
  {
    patterns: [NOTICE],
    itemId: 'noticePay',
    alternatives: ['thirteenthOnNotice', 'vacationOnNotice'],
  },
  { patterns: [/insalub|pericul/], itemId: 'extraPayBalance' },
  { patterns: [/^extras\b|feriado|\bdesc\w* (?:sem )?rem/], itemId: 'finalMonthExtras' },
  {
    patterns: [
      /\bh\w* ?ext|^h ?e\b|noturn|\bad\w* not\b|comiss|\b[dr] ?s ?r\b|seman\w* rem|repouso/,
    ],
    itemId: 'finalMonthExtras',
  },
  { patterns: [BONUS], itemId: null },
  {
    patterns: [/\bp[lp]r\b|particip|ajuda|auxilio|abono|diaria|outras verbas|indenizacao/],
    itemId: null,
  },
  {
    patterns: [/\bsaldo\b|^salario|\bdias (?:trab|norm)|\bhoras (?:trab|norm)|ordenado/],
    itemId: 'salaryBalance',
    alternatives: ['familyAllowance', 'thirteenthSalary', 'thirteenthOnNotice'],
  },
];

const DEDUCTION_RULES: LabelRule[] = [
  { patterns: [INSS, THIRTEENTH], itemId: 'inssOnThirteenth' },
  { patterns: [INSS], itemId: 'inss', alternatives: ['inssOnThirteenth'] },
  { patterns: [INCOME_TAX, /\bp[lp]r\b|particip/], itemId: null },
  { patterns: [INCOME_TAX, THIRTEENTH], itemId: 'incomeTaxOnThirteenth' },
  { patterns: [INCOME_TAX], itemId: 'incomeTax', alternatives: ['incomeTaxOnThirteenth'] },
  { patterns: [/\bpensao|\bpens alim/], itemId: 'alimony' },
  { patterns: [/\b480\b|saldo (?:dev|neg)|arredond/], itemId: null },
  { patterns: [/emprest|\bempr\b|consig|\bcred\w* (?:do )?trab/], itemId: 'payrollLoan' },
  { patterns: [THIRTEENTH], itemId: 'thirteenthAdvance' },
  { patterns: [NOTICE], itemId: 'noticeDeduction' },
  { patterns: [VACATION], itemId: null },
  {
    patterns: [/transp|aliment|refeic|\bv ?[tra]\b|cesta|medic|saude|odont|farmac|convenio|seguro/],
    itemId: 'otherDeductions',
  },
  {
    patterns: [/sindic|contrib(?!.*previd)|negocial|mensalidade|uniforme|copart|unimed/],
    itemId: 'otherDeductions',
  },
  { patterns: [ABSENCE], itemId: 'otherDeductions' },
  { patterns: [ADVANCE], itemId: 'salaryAdvance', alternatives: ['thirteenthAdvance'] },
  { patterns: [/^(?:desc\w* )?(?:de )?vales?(?: sal\w*)?$/], itemId: 'salaryAdvance' },
  { patterns: [/outros desc/], itemId: 'otherDeductions' },
];

const DEDUCTION_MARKERS = [
  INSS,
  INCOME_TAX,
  ADVANCE,
  /\bpensao|^desc(?:ontos?)?\b(?! se[mn])|aviso.*(?:\bdesc|nao (?:cump|trab)|reavido)/,
  /^faltas?\b|^dsr.*\bfaltas?\b|\b1a? parc/,
];

export function findLabelRule(label: string, section: DocumentSection): LabelRule | undefined {
  const rules = section === 'earning' ? EARNING_RULES : DEDUCTION_RULES;
  return rules.find(({ patterns }) => patterns.every((pattern) => pattern.test(label)));
}

/** Whether `label` can only be a deduction, whatever heading it was read under. */
export function isDeductionLabel(label: string): boolean {
  return !REFUND.test(label) && DEDUCTION_MARKERS.some((marker) => marker.test(label));
}

/** The section that `label` usually belongs to, or undefined for an unknown label. */
export function guessLabelSection(label: string): DocumentSection | undefined {
  if (isDeductionLabel(label)) return 'deduction';
  if (findLabelRule(label, 'earning')) return 'earning';
  return findLabelRule(label, 'deduction') ? 'deduction' : undefined;
}
