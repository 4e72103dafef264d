import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MediaThumbnail } from '@/entities/journal';
import { LIMITS } from '@/entities/journal/lib/limits';
import { announceSaved, whenUnlocked } from '@/features/moment-capture';
import { pickMedia } from '@/shared/device/camera';
import type { MediaSource } from '@/shared/device/camera.types';
import { explainFailure, Failure } from '@/shared/lib/failure';
import { takeAutoStart } from '@/shared/lib/navigation';
import { IconButton } from '@/shared/ui/button';
import { MediaWell } from '@/shared/ui/media-well';
import { ErrorNotice } from '@/shared/ui/notice';
import { ProgressBar } from '@/shared/ui/progress-bar';
import { ConfirmSheet } from '@/shared/ui/sheet';
import type { PartProps } from '../model/part-props';
import { PermissionNotice } from './permission-notice';

const SOURCES = [
  ['photo', 'camera'],
  ['video', 'video'],
  ['library', 'image'],
] as const;

export function MediaPicker({ capture, moment }: PartProps): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(capture.store, (state) => state.progress);
  const [denied, setDenied] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const [removing, setRemoving] = useState<string | null>(null);

  async function add(source: MediaSource): Promise<void> {
    try {
      if (moment.media.length >= LIMITS.mediaPerMoment)
        throw new Failure('journal.tooMuchMedia');
      const files = await pickMedia(source, LIMITS.videoSeconds).catch(() => {
        throw new Failure('capture.pickFailed');
      });
      setDenied(!files);
      setError(null);
      if (!files?.length) return;
      await capture.attach(files);
      announceSaved();
    } catch (failure) {
      setError(explainFailure(failure, t));
    }
  }

  const openCamera = useEffectEvent(() => add('photo'));
  useEffect(() => {
    if (takeAutoStart('photo')) void whenUnlocked().then(() => openCamera());
  }, []);

  return (
    <View className="gap-md">
      {moment.media.length > 0 && (
        <View className="flex-row flex-wrap gap-sm">
          {moment.media.map((media, index) => (
            <View key={media.id}>
              <MediaThumbnail media={media} className="h-[104px] w-[104px]" />
              <IconButton
                icon="x"
                label={t('capture.removeItem', { number: index + 1 })}
                className="absolute right-0 top-0 border border-hairline bg-page"
                onPress={() => setRemoving(media.id)}
              />
            </View>
          ))}
        </View>
      )}
      {progress !== null && (
        <ProgressBar label={t('capture.preparing')} fraction={progress} />
      )}
      <View className="flex-row gap-sm">
        {SOURCES.map(([source, icon]) => (
          <MediaWell
            key={source}
            icon={icon}
            label={t(`capture.source.${source}`)}
            className="flex-1"
            onPress={() => void add(source)}
          />
        ))}
      </View>
      {denied && <PermissionNotice denied="camera" />}
      <ErrorNotice message={error} />
      {removing && (
        <ConfirmSheet
          title={t('capture.removeTitle')}
          message={t('capture.cannotUndo')}
          label={t('capture.remove')}
          onConfirm={() => capture.removeMedia(removing)}
          onClose={() => setRemoving(null)}
        />
      )}
    </View>
  );
}
