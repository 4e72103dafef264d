import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  MediaThumbnail,
  MomentCard,
  useJournal,
  useWeekMoments,
  PersonChips,
} from '@/entities/journal';
import { Badge } from '@/shared/ui/badge';
import { Button } from '@/shared/ui/button';
import { LinkArea } from '@/shared/ui/card';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { peopleSeen } from '../lib/context';

interface Props {
  weekKey: string;
  subtitle: string;
  notices: ReactNode;
  onEdit: () => void;
}

export function StoryReader({
  weekKey,
  subtitle,
  notices,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const text = useJournal(({ stories }) => stories.get(weekKey)?.text);
  const moments = [...useWeekMoments(weekKey)].reverse();
  const people = peopleSeen(
    moments,
    useJournal((state) => state.people)
  );
  const photos = moments.flatMap(({ media }) =>
    media.filter(({ type }) => type === 'photo')
  );
  return (
    <Screen
      title={t('journal.story.title')}
      subtitle={subtitle}
      actions={
        <Button
          compact
          look="plain"
          label={t('common.edit')}
          onPress={onEdit}
        />
      }
    >
      <ScreenScroll>
        {notices}
        <View className="items-start">
          <Badge
            tone="on-tint"
            icon="check"
            label={t('journal.story.written')}
          />
        </View>
        <Text selectable className="text-18">
          {text}
        </Text>
        {photos.length > 0 && (
          <View role="group" aria-label={t('story.photos')}>
            <FlatList
              horizontal
              data={photos}
              keyExtractor={({ id }) => id}
              initialNumToRender={5}
              contentContainerClassName="gap-sm"
              renderItem={({ item }) => (
                <LinkArea
                  href={`/moment/${item.momentId}`}
                  label={t('journal.kind.photo')}
                >
                  <MediaThumbnail
                    media={item}
                    className="h-[160px] w-[160px]"
                  />
                </LinkArea>
              )}
            />
          </View>
        )}
        <PersonChips title={t('story.people')} people={people} />
        {moments
          .filter(({ marker }) => marker !== 'none')
          .map((moment) => (
            <MomentCard key={moment.id} moment={moment} />
          ))}
      </ScreenScroll>
    </Screen>
  );
}
