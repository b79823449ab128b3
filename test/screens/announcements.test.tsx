import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, Platform } from 'react-native';

import { openTab, pressButton, pressControl } from '../support/actions';
import { openCalculator, pasteInField } from '../support/calculators';
import { renderApp } from '../support/renderApp';

function getQueuedAnnouncements(): string[] {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([text]) => text);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await renderApp();
});

it("announces a field's error on iOS, and leaves it to the live region on Android", async () => {
  await openCalculator('Férias');

  await pasteInField('Salário bruto', 'R$ 3 mil');

  expect(getQueuedAnnouncements()).toEqual(
    Platform.select({ ios: [expect.stringContaining('só com números')], android: [] }),
  );
});

it('announces the snackbar on iOS, and leaves it to the live region on Android', async () => {
  await openTab('Mais');
  await pressButton('Fontes oficiais e avisos');
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('no browser'));

  await pressControl('link', /^Constituição/);

  expect(getQueuedAnnouncements()).toEqual(
    Platform.select({ ios: ['Não foi possível abrir o navegador.'], android: [] }),
  );
});

it('announces the new value of a count', async () => {
  await openCalculator('Salário líquido');

  await pressButton(/^Aumentar: Dependentes/);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1');
});
