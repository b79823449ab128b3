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
const THIRTEENTH = /(?:^|[^\d/])13[o029]?(?![\d/%:]| ?(?:dias|h))|decimo|dec terc|natalin/;
const NOTICE = /\baviso|\bav (?:prev|ind)|\bapi\b|\ba p i\b|\b12 ?506\b/;
const VACATION = /\bfer(?:ias)?\b/;
const THIRD = /(?:^|[^\d/])1\/3(?![\d/])|\bterco\b|^13 (?:de |s\/ ?)?ferias|constituc/;
const WITHOUT_INCLUDED_THIRD = /^(?!.*fer.*(?:\+|\b(?:c\/|com|e|mais)) ?(?:1\/3|terco))/;
const INSS = /\binss|\bprev\w* soc|\bprevidencia\b(?! (?:priv|compl))|contrib\w* previd/;
const INCOME_TAX = /\birrf|\bi ?r\b|\bimp\w* (?:de |sobre a |s\/ ?)?renda/;
const ADVANCE = /\badiant|\badi?a?n?to\b|\badt\b|\bantecipacao/;
const REFUND = /reembols|devolu|restitui|ressarc|estorno/;

/** The first rule that matches wins. */
const EARNING_RULES: LabelRule[] = [
  { patterns: [REFUND], itemId: null },
  { patterns: [/ajuste|saldo (?:dev|neg)|insuficien|arredond|banco de horas/], itemId: null },
  { patterns: [/\b477\b|multa.*atraso/], itemId: 'latePaymentFine' },
  {
    patterns: [/\b479\b|(?:inden|multa).*(?:antecip|quebra)/],
    itemId: 'earlyTerminationIndemnity',
  },
  { patterns: [/multa.*(?:fgts|\b[24]0\b|rescis)|fgts.*(?:multa|\b[24]0\b)/], itemId: 'fgtsFine' },
  { patterns: [/\bsal\w* fam/], itemId: 'familyAllowance' },
  { patterns: [/\bsaldo (?!(?:de )?(?:13 sal|ferias)).*\bsal/], itemId: 'salaryBalance' },
  { patterns: [THIRD, WITHOUT_INCLUDED_THIRD], itemId: 'vacationThird' },
  { patterns: [VACATION, NOTICE], itemId: 'vacationOnNotice' },
  { patterns: [VACATION, /\bdobr/], itemId: 'overdueVacation' },
  {
    patterns: [VACATION, /\bvenc|integra|nao gozad|adquirid|simples/],
    itemId: 'accruedVacation',
    alternatives: ['overdueVacation'],
  },
  { patterns: [VACATION, /\bprop/], itemId: 'proportionalVacation' },
  { patterns: [VACATION, /1\/12 (?:avos )?ind|projec/], itemId: 'vacationOnNotice' },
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
  {
    patterns: [
      /\bh\w* ?ext|^h ?e\b|noturn|\bad\w* not\b|comiss|\b[dr] ?s ?r\b|seman\w* rem|repouso/,
    ],
    itemId: 'finalMonthExtras',
  },
  {
    patterns: [
      /gratif|gorjeta|premio|bonus|bonific|\bp[lp]r\b|particip|ajuda|auxilio|abono|diaria|quebra/,
    ],
    itemId: null,
  },
  {
    patterns: [/matern|[aiq]u?enio|tempo de serv|diferenca|outras verbas|indenizacao/],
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
  { patterns: [/emprest|\bempr\b|consig|credito (?:do )?trab/], itemId: 'payrollLoan' },
  { patterns: [THIRTEENTH], itemId: 'thirteenthAdvance' },
  { patterns: [NOTICE], itemId: 'noticeDeduction' },
  { patterns: [VACATION], itemId: null },
  {
    patterns: [/transp|aliment|refeic|\bv ?[tra]\b|cesta|medic|saude|odont|farmac|convenio|seguro/],
    itemId: 'otherDeductions',
  },
  {
    patterns: [/sindic|contrib|mensalidade|uniforme|\bfaltas?\b|\batrasos?\b|copart/],
    itemId: 'otherDeductions',
  },
  { patterns: [ADVANCE], itemId: 'salaryAdvance', alternatives: ['thirteenthAdvance'] },
  { patterns: [/^(?:desc\w* )?(?:de )?vales?(?: sal\w*)?$/], itemId: 'salaryAdvance' },
  { patterns: [/outros desc/], itemId: 'otherDeductions' },
];

const DEDUCTION_MARKERS = [
  INSS,
  INCOME_TAX,
  ADVANCE,
  /\bpensao|^desc(?:ontos?)?\b(?! sem)|aviso.*(?:\bdesc|nao (?:cump|trab)|reavido)/,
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
