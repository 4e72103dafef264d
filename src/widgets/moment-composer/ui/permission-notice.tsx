import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openPermissionSettings } from '@/shared/device/permission-settings';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';

export function PermissionNotice({
  denied,
}: {
  denied: 'microphone' | 'camera' | 'location';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice message={t(`capture.denied.${denied}`)}>
      {openPermissionSettings && (
        <Button
          compact
          look="outline"
          label={t('common.openSettings')}
          onPress={openPermissionSettings}
        />
      )}
    </Notice>
  );
}
