import { currentLanguage, i18next, type Language } from '@/shared/lib/i18n';
import type { Voice } from '../lib/phrases';

export function voiceOf(language: Language = currentLanguage()): Voice {
  return { t: i18next.getFixedT(language), language };
}
