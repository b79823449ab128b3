import type { Random } from './random';

export interface Item {
  code: string;
  label: string;
  /** 0 for a field that the form prints but does not use. */
  centavos: number;
}

export interface Content {
  earnings: Item[];
  deductions: Item[];
}

/** The form's code, its label on the form, and a payroll system's label for the same item. */
type Field = [code: string, formLabel: string, statementLabel: string];

const EARNING_FIELDS: Field[] = [
  ['50', 'Saldo de 12/dias Salário (líquido de 0/faltas e DSR)', 'Saldo de Salário'],
  ['51', 'Comissões', 'Comissões'],
  ['52', 'Gratificação', 'Gratificação de Função'],
  ['53', 'Adicional de Insalubridade 40%', 'Insalubridade 40%'],
  ['54', 'Adicional de Periculosidade 30%', 'Adic. Periculosidade'],
  ['55', 'Adicional Noturno 35,00 horas a 20%', 'Adicional Noturno'],
  ['56.1', 'Horas Extras 22,50 horas a 50%', 'Horas Extras 50%'],
  ['56.2', 'Horas Extras 8,00 horas a 100%', 'Horas Extras 100%'],
  ['58', 'Descanso Semanal Remunerado (DSR)', 'DSR s/ Horas Extras'],
  ['60', 'Multa Art. 477, § 8º/CLT', 'Multa Art. 477 CLT'],
  ['62', 'Salário-Família', 'Salário Família'],
  ['63', '13º Salário Proporcional 9/12 avos', '13º Salário Proporcional'],
  ['65', 'Férias Proporcionais 7/12 avos', 'Férias Proporcionais'],
  ['66.1', 'Férias Vencidas Per. Aquisitivo 10/02/2025 a 09/02/2026', 'Férias Vencidas'],
  ['68', 'Terço Constitucional de Férias', '1/3 Férias Rescisão'],
  ['69', 'Aviso-Prévio Indenizado 42 dias', 'Aviso Prévio Indenizado'],
  ['70', '13º Salário (Aviso-Prévio Indenizado)', '13º s/ Aviso Prévio'],
  ['71', 'Férias (Aviso-Prévio Indenizado)', 'Férias s/ Aviso Prévio'],
  ['95.1', 'Ajuda de Custo', 'Ajuda de Custo'],
];
const DEDUCTION_FIELDS: Field[] = [
  ['100', 'Pensão Alimentícia', 'Pensão Alimentícia'],
  ['101', 'Adiantamento Salarial', 'Adiantamento Salarial'],
  ['102', 'Adiantamento de 13º Salário', 'Adiantamento 13º'],
  ['105', 'Empréstimo em Consignação', 'Empréstimo Consignado'],
  ['106', 'Vale-Transporte', 'Vale Transporte'],
  ['112.1', 'Previdência Social', 'INSS'],
  ['112.2', 'Previdência Social - 13º Salário', 'INSS s/ 13º Salário'],
  ['114.1', 'IRRF', 'IRRF'],
  ['114.2', 'IRRF sobre 13º Salário', 'IRRF s/ 13º Salário'],
  ['115.1', 'Plano Odontológico', 'Plano de Saúde'],
];
const REQUIRED_CODES = ['50', '63', '112.1'];

function createItems(random: Random, fields: Field[], minimum: number, maximum: number): Item[] {
  return fields.map(([code, label]) => ({
    code,
    label,
    centavos:
      REQUIRED_CODES.includes(code) || random.getBoolean(0.6)
        ? Math.round(Math.exp(random.getNumber(Math.log(minimum), Math.log(maximum))))
        : 0,
  }));
}

export const sumItems = (items: Item[]): number =>
  items.reduce((sum, item) => sum + item.centavos, 0);
export const getNet = (content: Content): number =>
  sumItems(content.earnings) - sumItems(content.deductions);
export const isUsed = (item: Item): boolean => item.centavos > 0;

export function createFormContent(random: Random): Content {
  const content = {
    earnings: createItems(random, EARNING_FIELDS, 2000, 1_500_000),
    deductions: createItems(random, DEDUCTION_FIELDS, 500, 150_000),
  };
  return getNet(content) > 0 ? content : createFormContent(random);
}

/** The used items of a form, under a payroll system's own labels and codes. */
export function createStatementContent(random: Random): Content {
  const { earnings, deductions } = createFormContent(random);
  const codeLength = random.pickOne([0, 3, 4, 4]);
  const isUppercase = random.getBoolean();
  let code = 120;
  const relabel = (item: Item): Item => {
    const field = [...EARNING_FIELDS, ...DEDUCTION_FIELDS].find(
      ([formCode]) => formCode === item.code,
    );
    const label = field?.[2] ?? item.label;
    code += Math.ceil(random.getNumber(0, 30));
    return {
      code: codeLength === 0 ? '' : String(code).padStart(codeLength, '0'),
      label: isUppercase ? label.toUpperCase() : label,
      centavos: item.centavos,
    };
  };
  return {
    earnings: earnings.filter(isUsed).map(relabel),
    deductions: deductions.filter(isUsed).map(relabel),
  };
}

export function formatCentavos(centavos: number): string {
  return (centavos / 100).toLocaleString('pt-BR', { minimumFractionDigits: 2 });
}
