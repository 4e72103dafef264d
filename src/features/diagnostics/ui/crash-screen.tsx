import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/placeholder';
import { BareScreen } from '@/shared/ui/screen';
import { reporter } from '../model/this-reporter';

/** Never shows the error: it can quote the journal, and this is outside the lock. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void reporter.crash(error), [error]);
  return (
    <BareScreen footer={<Button label={t('common.retry')} onPress={retry} />}>
      <EmptyState
        icon="alert-circle"
        title={t('diagnostics.crashTitle')}
        message={t('diagnostics.crashBody')}
      />
    </BareScreen>
  );
}
