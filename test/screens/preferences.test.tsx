import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';

import { DARK_PALETTE } from '../../src/constants/palette';
import { openTab, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

function setDeviceLanguage(languageCode: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode } as Locale]);
}

async function choosePreference(title: string, choice: string) {
  await openTab('Mais');
  await pressButton(title);
  await pressControl('radio', choice);
}

beforeEach(() => setDeviceLanguage('pt'));

it('speaks English on an English device', async () => {
  setDeviceLanguage('en');
  await renderApp();

  expect(screen.getByText('How much are you owed?')).toBeOnTheScreen();
});

it('speaks Portuguese on a device in any other language', async () => {
  setDeviceLanguage('es');
  await renderApp();

  expect(screen.getByText('Quanto você tem a receber?')).toBeOnTheScreen();
});

it('remembers the chosen language', async () => {
  await renderApp();
  await choosePreference('Idioma', 'English');
  await screen.unmountAsync();

  await renderApp();

  expect(screen.getByText('How much are you owed?')).toBeOnTheScreen();
});

it('applies the chosen theme', async () => {
  await renderApp();
  await choosePreference('Tema', 'Escuro');

  expect(screen.getByText('Tema')).toHaveStyle({ color: DARK_PALETTE.text });
});

it('applies the chosen theme to native views', async () => {
  const setNativeColorScheme = jest.fn();
  await renderApp({ setNativeColorScheme });

  await choosePreference('Tema', 'Escuro');

  expect(setNativeColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it('says so when a choice cannot be stored', async () => {
  await renderApp();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await choosePreference('Tema', 'Escuro');

  expect(screen.getByText(/Não foi possível guardar a escolha/)).toBeOnTheScreen();
});

it('opens with the defaults when the stored preferences are corrupt', async () => {
  await AsyncStorage.setItem('preferences', '{"formatVersion":');

  await renderApp();

  expect(screen.getByText('Quanto você tem a receber?')).toBeOnTheScreen();
});
