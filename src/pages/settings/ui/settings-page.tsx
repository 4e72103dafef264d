import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stampAfter } from '@/entities/journal/lib/entry';
import { settings, useSetting, type Settings } from '@/entities/settings';
import { LockSetting } from '@/features/app-lock';
import { SyncSettings } from '@/features/cloud-sync';
import { DiagnosticsSettings } from '@/features/diagnostics';
import { ArchiveSettings } from '@/features/journal-archive';
import { drainInbox } from '@/features/shortcut-inbox';
import { Row, SectionBand } from '@/shared/ui/rows';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { ChoiceRow } from './choice-row';

function chooseWeekStart(weekStart: Settings['weekStart']): Promise<void> {
  return settings.update(({ weekStartChosenAt }) => ({
    weekStart,
    weekStartChosenAt: stampAfter(weekStartChosenAt ?? undefined, Date.now()),
  }));
}

export function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll className="gap-0 p-0 pb-2xl">
        <SectionBand title={t('settings.general')} />
        <ChoiceRow
          label={t('settings.language')}
          value={useSetting('language')}
          choices={{
            system: t('settings.system'),
            en: t('settings.english'),
            es: t('settings.spanish'),
          }}
          onChoose={(language) => settings.update({ language })}
        />
        <ChoiceRow
          label={t('settings.appearance')}
          value={useSetting('theme')}
          choices={{
            system: t('settings.system'),
            light: t('settings.light'),
            dark: t('settings.dark'),
          }}
          onChoose={(theme) => settings.update({ theme })}
        />
        <ChoiceRow
          label={t('settings.weekStart')}
          value={useSetting('weekStart')}
          choices={{ mon: t('settings.monday'), sun: t('settings.sunday') }}
          onChoose={chooseWeekStart}
        />
        <Row
          label={t('settings.shortcuts')}
          onPress={() => router.push('/shortcuts')}
        />

        <SectionBand title={t('settings.data')} />
        <SyncSettings />
        <ArchiveSettings beforeExport={drainInbox} />

        <SectionBand title={t('settings.privacy')} />
        <LockSetting />
        <DiagnosticsSettings />

        <SectionBand title={t('settings.about')} />
        <Row
          label={t('settings.version')}
          value={Constants.expoConfig?.version}
        />
      </ScreenScroll>
    </Screen>
  );
}
