import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSetting } from '@/entities/settings';
import { useAction } from '@/shared/lib/use-action';
import { ErrorNotice } from '@/shared/ui/notice';
import { SwitchRow } from '@/shared/ui/rows';
import { lock } from '../model/this-lock';

export function LockSetting(): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useAction();
  return (
    <>
      <SwitchRow
        label={t('lock.setting')}
        hint={t('lock.settingHint')}
        value={useSetting('lockEnabled')}
        disabled={busy}
        onChange={(enabled) => run(() => lock.setEnabled(enabled))}
      />
      {error && (
        <View className="px-lg pb-md">
          <ErrorNotice message={error} />
        </View>
      )}
    </>
  );
}
