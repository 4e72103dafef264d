import { getLocales } from 'expo-localization';
import type { Language } from '../lib/i18n';

/** The first of the user's preferred languages that the app speaks. */
export function systemLanguage(): Language {
  const spoken = getLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'es'
  );
  return spoken?.languageCode === 'es' ? 'es' : 'en';
}
