import { settings } from '@/entities/settings';
import { applySystemScheme, preparePage } from '@/shared/device/appearance';
import { onForeground } from '@/shared/device/lifecycle';
import { systemLanguage } from '@/shared/device/locale';
import { applyLanguage } from '@/shared/lib/i18n';

let applied: string | undefined;

function apply(): void {
  const { language: choice, theme } = settings.store.getState();
  const language = choice === 'system' ? systemLanguage() : choice;
  if (applied === `${language} ${theme}`) return;
  applied = `${language} ${theme}`;
  applyLanguage(language);
  preparePage(language);
  applySystemScheme(theme);
}

/** Starts from the system's choices, so that even a failed launch speaks right. */
export function followLanguageAndTheme(): void {
  if (applied) return;
  apply();
  settings.store.subscribe(apply);
  // Android changes the system language without restarting the app.
  onForeground(apply);
}
