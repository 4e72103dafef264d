import dayjs from 'dayjs';
import 'dayjs/locale/es';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english, spanish } from '../locales';

export type Language = 'en' | 'es';

void i18next.use(initReactI18next).init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  lng: 'en',
  initAsync: false,
  // Strings are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return i18next.language === 'es' ? 'es' : 'en';
}

export function applyLanguage(language: Language): void {
  dayjs.locale(language);
  void i18next.changeLanguage(language);
}

export { i18next };
