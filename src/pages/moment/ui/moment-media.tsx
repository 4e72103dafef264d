import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { MediaThumbnail, useMediaUri } from '@/entities/journal';
import type { Media } from '@/entities/journal/lib/schemas';
import { useCurtainClosed } from '@/shared/lib/curtain';
import { Notice } from '@/shared/ui/notice';
import { AudioPlayer } from './audio-player';
import { PhotoViewer } from './photo-viewer';
import { VideoPlayer } from './video-player';

export function MomentMedia({ media }: { media: Media }): ReactNode {
  const { t } = useTranslation();
  const uri = useMediaUri(media);
  const locked = useCurtainClosed();
  const [enlarged, setEnlarged] = useState(false);
  if (uri === undefined) return null;
  if (uri === null)
    return <Notice icon="cloud-off" message={t('journal.mediaMissing')} />;
  if (media.type === 'audio')
    return <AudioPlayer uri={uri} seconds={media.durationSec} />;
  if (media.type === 'video') return <VideoPlayer uri={uri} />;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('moment.enlarge')}
        onPress={() => setEnlarged(true)}
        className="active:opacity-70"
      >
        <MediaThumbnail
          media={media}
          className="h-[260px] rounded-card wide:h-[440px]"
        />
      </Pressable>
      {enlarged && !locked && (
        <PhotoViewer uri={uri} onClose={() => setEnlarged(false)} />
      )}
    </>
  );
}
