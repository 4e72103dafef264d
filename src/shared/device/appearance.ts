import { Appearance } from 'react-native';
import type { Scheme } from '../config/tokens';

/** Makes keyboards, pickers and other system parts follow the app's choice. */
export function applySystemScheme(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

/** The phone builds embed the typeface and know their language already. */
export function preparePage(_language: string): void {}
