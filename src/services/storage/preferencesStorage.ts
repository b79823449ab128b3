import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { LANGUAGES } from '../../locales/languages';
import { parseRecord, serializeRecord } from './storedRecord';

const STORAGE_KEY = 'preferences';

export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = v.object({
  language: v.picklist(LANGUAGE_PREFERENCES),
  theme: v.picklist(THEME_PREFERENCES),
});
export type Preferences = v.InferOutput<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { language: 'system', theme: 'system' };

/** Resolves with the defaults when the record is absent or unreadable, so the app always opens. */
export async function loadPreferences(): Promise<Preferences> {
  const storedText = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return parseRecord(storedText, preferencesSchema) ?? DEFAULT_PREFERENCES;
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, serializeRecord(preferences));
}
