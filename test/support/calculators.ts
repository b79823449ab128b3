import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './actions';

export function getField(label: string) {
  return screen.getByLabelText(label);
}

/** Presses each key of `keys` in turn, after the text that the field displays, and leaves it. */
export async function typeInField(label: string, keys: string) {
  await fireEventAsync(getField(label), 'focus');
  for (const key of keys) {
    await fireEventAsync.changeText(getField(label), getField(label).props.value + key);
  }
  await fireEventAsync(getField(label), 'blur');
}

/** Replaces the text of the field in one change, and leaves it. */
export async function pasteInField(label: string, text: string) {
  await fireEventAsync(getField(label), 'focus');
  await fireEventAsync.changeText(getField(label), text);
  await fireEventAsync(getField(label), 'blur');
}

export async function pasteInFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await pasteInField(label, text);
  }
}

/** From Home. A card's name starts with the title of its calculator. */
export function openCalculator(title: string) {
  return pressButton(new RegExp(`^${title}`));
}

export async function chooseReason(label: string) {
  await pressButton(/^Motivo:/);
  await pressControl('radio', new RegExp(`^${label}`));
}

/** The worker of acceptance check 1: R$ 3.000 for 2 years and 3 months, with R$ 6.000 of FGTS. */
export const CHECK_ONE_FIELDS = {
  Admissão: '15/03/2024',
  'Último dia': '15/06/2026',
  'Salário bruto': '3000',
  'Saldo do FGTS': '6000',
};

/** From Home to the termination result of acceptance check 1, with `overrides` by field label. */
export async function calculateTermination(overrides: Record<string, string> = {}) {
  await openCalculator('Rescisão');
  await pasteInFields({ ...CHECK_ONE_FIELDS, ...overrides });
  await pressButton('Calcular');
}

/** Acceptance check 1 with a salary advance, which is a field of the collapsed group. */
export async function calculateTerminationWithAdvance(advance: string) {
  await openCalculator('Rescisão');
  await pressButton('Adicionais, médias e descontos');
  await pasteInFields({ ...CHECK_ONE_FIELDS, 'Vale já recebido': advance });
  await pressButton('Calcular');
}

/** The collapsed row of a result item, which holds its label, caption and amount. */
export function getItemRow(label: string | RegExp) {
  return screen.getByRole('button', { name: label });
}
