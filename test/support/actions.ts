import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Presses the one visible control with this role and name. A disabled control ignores it. */
export async function pressControl(role: string, name: Name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function openTab(name: 'Início' | 'Histórico' | 'Mais' | 'More') {
  const tab = screen.getByLabelText(name);
  // Paper's bar ignores presses until it has been measured, and Jest runs no layout.
  await fireEventAsync(tab, 'layout', { nativeEvent: { layout: { width: 390, height: 80 } } });
  await fireEventAsync.press(tab);
}
