import 'i18next';
import type { english } from '@/shared/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}
