import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { journal } from '@/entities/journal';
import { dayLabel } from '@/entities/journal/lib/date-labels';
import { withTagChoices } from '@/entities/journal/lib/mention-review';
import type { Moment } from '@/entities/journal/lib/schemas';
import { preview } from '@/shared/lib/text';
import { useAction } from '@/shared/lib/use-action';
import { Button } from '@/shared/ui/button';
import { Card } from '@/shared/ui/card';
import { CheckRow } from '@/shared/ui/check-row';
import { ErrorNotice } from '@/shared/ui/notice';
import { Text } from '@/shared/ui/text';

const PAGE = 10;
const SNIPPET_CHARACTERS = 140;

interface Props {
  title: string;
  hint?: string;
  personId: string;
  moments: Moment[];
}

/** Moments to tag or dismiss in bulk. */
export function Suggestions({
  title,
  hint,
  personId,
  moments,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { run, busy, error } = useAction();
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const [shown, setShown] = useState(PAGE);
  if (moments.length === 0) return null;

  const ids = moments.map(({ id }) => id);
  const chosen = ids.filter((id) => ticked.has(id));
  const allChosen = chosen.length === ids.length;
  const idle = busy || chosen.length === 0;

  function toggle(id: string): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  function settle(tagged: string[], dismissed: string[]): void {
    void run(() =>
      journal.editMoments(chosen, (moment) =>
        withTagChoices(moment, tagged, dismissed)
      )
    );
  }

  return (
    <Card role="group" aria-label={title}>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" className="text-muted">
          {hint}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center justify-between gap-sm">
        <Text variant="small" className="text-muted">
          {t('people.untagged.selected', {
            chosen: chosen.length,
            total: ids.length,
          })}
        </Text>
        <Button
          compact
          look="tinted"
          label={t(
            allChosen ? 'people.untagged.clear' : 'people.untagged.selectAll'
          )}
          onPress={() => setTicked(new Set(allChosen ? [] : ids))}
        />
      </View>
      {moments.slice(0, shown).map(({ id, note, transcript, createdAt }) => (
        <CheckRow
          key={id}
          label={preview(`${note} ${transcript ?? ''}`, SNIPPET_CHARACTERS)}
          hint={dayLabel(createdAt, t)}
          checked={ticked.has(id)}
          onPress={() => toggle(id)}
        />
      ))}
      {shown < ids.length && (
        <Button
          compact
          look="plain"
          label={t('people.untagged.more')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
      <ErrorNotice message={error} />
      <View className="flex-row flex-wrap gap-sm">
        <Button
          compact
          className="grow"
          label={t('people.untagged.tag')}
          disabled={idle}
          onPress={() => settle([personId], [])}
        />
        <Button
          compact
          look="outline"
          className="grow"
          label={t('people.untagged.dismiss')}
          disabled={idle}
          onPress={() => settle([], [personId])}
        />
      </View>
    </Card>
  );
}
