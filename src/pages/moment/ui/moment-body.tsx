import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  journal,
  MARKER_ICONS,
  MomentContext,
  useJournal,
  PersonChips,
} from '@/entities/journal';
import { peopleIn } from '@/entities/journal/lib/moment';
import type { Marker, Moment } from '@/entities/journal/lib/schemas';
import { KeptTexts } from '@/features/cloud-sync';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import { Text } from '@/shared/ui/text';
import { showFailure } from '@/shared/ui/toast';
import { MomentMedia } from './moment-media';
import { PlaceView } from './place-view';

const MARKERS = ['best', 'hardest'] as const;

export function MomentBody({ moment }: { moment: Moment }): ReactNode {
  const { t } = useTranslation();
  const people = peopleIn(
    moment,
    useJournal((state) => state.people)
  );
  function toggle(chosen: Marker): void {
    journal
      .editMoment(moment.id, ({ marker }) => ({
        marker: marker === chosen ? 'none' : chosen,
      }))
      .catch(showFailure);
  }
  return (
    <>
      <KeptTexts kind="moment" id={moment.id} />
      {moment.media.map((media) => (
        <MomentMedia key={media.id} media={media} />
      ))}
      {moment.note ? <Text selectable>{moment.note}</Text> : null}
      {moment.transcript || moment.kind === 'voice' ? (
        <View className="gap-xs">
          <Text variant="label" className="text-muted">
            {t('moment.transcript')}
          </Text>
          <Text
            selectable
            className={moment.transcript ? undefined : 'text-muted'}
          >
            {moment.transcript || t('moment.noTranscript')}
          </Text>
        </View>
      ) : null}
      <MomentContext moment={moment} />
      {moment.place && <PlaceView place={moment.place} />}
      <View className="h-px bg-hairline" />
      <PersonChips title={t('moment.people')} people={people} />
      <ChipGroup title={t('moment.marker')}>
        {MARKERS.map((marker) => (
          <Chip
            key={marker}
            icon={MARKER_ICONS[marker]}
            label={t(`journal.marker.${marker}`)}
            selected={moment.marker === marker}
            onPress={() => toggle(marker)}
          />
        ))}
      </ChipGroup>
    </>
  );
}
