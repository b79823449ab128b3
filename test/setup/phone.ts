import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageCode: 'pt', languageTag: 'pt-BR' }]),
}));

// The first render of a test file also loads React Native's lazy modules.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => AsyncStorage.clear());
