import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/ui/button';
import { ErrorNotice } from '@/shared/ui/notice';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Row } from '@/shared/ui/rows';
import { Text } from '@/shared/ui/text';
import { useArchive } from '../model/use-archive';
import { Exported, Restored } from './reports';
import { StorageRow } from './storage-row';

export function ArchiveSettings({
  beforeExport,
}: {
  beforeExport: () => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { status, error, ...actions } = useArchive(beforeExport);
  return (
    <>
      <Row
        label={t('archive.export')}
        hint={t('archive.exportHint')}
        onPress={actions.startExport}
      />
      <Row
        label={t('archive.restore')}
        hint={t('archive.restoreHint')}
        onPress={actions.startRestore}
      />
      {status || error ? (
        <View className="gap-sm px-lg py-sm">
          <ErrorNotice message={error} />
          {status && 'fraction' in status && (
            <View className="flex-row items-center gap-md">
              <View className="flex-1 gap-sm">
                <Text variant="small">{t(`archive.${status.step}`)}</Text>
                <ProgressBar
                  label={t(`archive.${status.step}`)}
                  fraction={status.fraction}
                />
              </View>
              <Button
                compact
                look="outline"
                label={t('common.cancel')}
                onPress={actions.cancel}
              />
            </View>
          )}
          {status?.step === 'exported' && <Exported report={status.report} />}
          {status?.step === 'restored' && (
            <Restored
              report={status.report}
              onBringBack={actions.bringBackDeleted}
            />
          )}
        </View>
      ) : null}
      <StorageRow />
    </>
  );
}
