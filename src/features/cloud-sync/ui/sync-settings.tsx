import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { settings } from '@/entities/settings';
import type { Credentials } from '@/shared/api/couch-client';
import { Button } from '@/shared/ui/button';
import { Notice } from '@/shared/ui/notice';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { Row, SwitchRow } from '@/shared/ui/rows';
import { showFailure } from '@/shared/ui/toast';
import { requestSync } from '../lib/timing';
import { savedConnection, useSyncStatus } from '../model/session';
import { useSyncPhase } from '../model/use-sync-phase';
import { ConnectionSheet } from './connection-sheet';
import { RestartBanner } from './restart-banner';

const LARGE_TRANSFER = 5;

export function SyncSettings(): ReactNode {
  const { t, i18n } = useTranslation();
  const phase = useSyncPhase();
  const { refusal, delay, progress, lastSuccess, waiting, reconnects, retry } =
    useSyncStatus();
  const [form, setForm] = useState<Credentials | null>(null);
  const [unsaved, setUnsaved] = useState<Credentials | null>(null);
  const isRunning = phase === 'on' || phase === 'stopping';
  const change =
    phase === 'on' ? reconnects && 'reconnecting' : phase !== 'off' && phase;

  async function openForm(): Promise<void> {
    const saved = await savedConnection().catch(() => null);
    // The saved password is never shown, nor sent to a changed address.
    setForm(
      unsaved ?? {
        address: saved?.address ?? '',
        user: saved?.user ?? '',
        password: '',
      }
    );
  }

  function toggle(wanted: boolean): void {
    if (wanted && !isRunning) void openForm();
    else requestSync(settings, wanted).catch(showFailure);
  }

  return (
    <>
      <SwitchRow
        label={t('sync.title')}
        hint={t(`sync.phase.${phase}`)}
        value={phase === 'on' || phase === 'starting'}
        onChange={toggle}
      />
      <View className="gap-sm px-lg">
        {change ? <RestartBanner change={change} /> : null}
        {refusal ? (
          <Notice
            tone="danger"
            title={t('sync.unavailable')}
            message={t(`sync.cause.${refusal}`)}
          >
            {retry ? (
              <Button
                compact
                look="outline"
                label={t('sync.retry')}
                onPress={retry}
              />
            ) : null}
          </Notice>
        ) : null}
        {delay ? <Notice message={t(`sync.delay.${delay}`)} /> : null}
        {progress && progress.total >= LARGE_TRANSFER ? (
          <ProgressBar
            label={t('sync.progress')}
            fraction={progress.done / progress.total}
          />
        ) : null}
      </View>
      {isRunning ? (
        <>
          <Row
            label={t('sync.lastSuccess')}
            value={
              lastSuccess
                ? new Date(lastSuccess).toLocaleString(i18n.language, {
                    dateStyle: 'medium',
                    timeStyle: 'short',
                  })
                : t('sync.notYet')
            }
          />
          {waiting === undefined ? null : (
            <Row
              label={t('sync.waiting')}
              value={waiting ? String(waiting) : t('sync.nothing')}
            />
          )}
          <Row label={t('sync.connection')} onPress={() => void openForm()} />
        </>
      ) : null}
      {form ? (
        <ConnectionSheet
          initial={form}
          onClose={(typed) => {
            setUnsaved(typed);
            setForm(null);
          }}
        />
      ) : null}
    </>
  );
}
