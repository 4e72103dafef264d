import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { restartApp } from '@/shared/device/restart';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { showFailure } from '@/shared/ui/toast';
import { useSyncPhase } from '../model/use-sync-phase';

export function RestartBanner({
  change,
}: {
  change: 'starting' | 'stopping' | 'reconnecting';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice title={t('sync.nextLaunch')} message={t(`sync.pending.${change}`)}>
      <Button
        compact
        label={t('sync.restart')}
        onPress={() => void restartApp().catch(showFailure)}
      />
    </Notice>
  );
}

/** Tells This Week that the journal is still leaving the phone. */
export function SyncNotice(): ReactNode {
  return useSyncPhase() === 'stopping' ? (
    <RestartBanner change="stopping" />
  ) : null;
}
