import { buzzSaved } from '@/shared/device/haptics';
import { i18next } from '@/shared/lib/i18n';
import { showToast } from '@/shared/ui/toast';

export function announceSaved(): void {
  buzzSaved();
  showToast(i18next.t('capture.saved'));
}
