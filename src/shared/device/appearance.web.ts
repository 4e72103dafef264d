import { loadAsync } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import { fontFaces, type Scheme } from '../config/tokens';

export function applySystemScheme(choice: Scheme | 'system'): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? 'light dark' : choice;
}

export function preparePage(language: string): void {
  document.documentElement.lang = language;
  // The journal is usable in the browser's own font if these never arrive.
  loadAsync({ [fontFaces.regular]: regular, [fontFaces.strong]: bold }).catch(
    () => undefined
  );
}
