import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { settings, useSetting } from '@/entities/settings';
import { SwitchRow } from '@/shared/ui/rows';
import { Text } from '@/shared/ui/text';
import { showFailure } from '@/shared/ui/toast';
import { endpoint } from '../model/this-reporter';

function OptIn({
  name,
}: {
  name: 'diagnosticsOptIn' | 'analyticsOptIn';
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={t(`diagnostics.${name}`)}
      hint={t(`diagnostics.${name}Hint`)}
      value={useSetting(name)}
      onChange={(on) => settings.update({ [name]: on }).catch(showFailure)}
    />
  );
}

export function DiagnosticsSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OptIn name="diagnosticsOptIn" />
      <OptIn name="analyticsOptIn" />
      <Text variant="small" className="px-lg pb-md pt-sm text-muted">
        {t(endpoint ? 'diagnostics.neverSent' : 'diagnostics.noEndpoint')}
      </Text>
    </>
  );
}
