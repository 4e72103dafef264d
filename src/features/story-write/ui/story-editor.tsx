import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { journal, useJournal, useWeekMoments } from '@/entities/journal';
import { LIMITS } from '@/entities/journal/lib/limits';
import { explainFailure } from '@/shared/lib/failure';
import { goBack } from '@/shared/lib/navigation';
import { useSaveOnLeave } from '@/shared/lib/unfinished-work';
import { useAction } from '@/shared/lib/use-action';
import { useWide } from '@/shared/lib/use-wide';
import { Button, IconButton } from '@/shared/ui/button';
import { Field } from '@/shared/ui/field';
import { Notice } from '@/shared/ui/notice';
import { Screen, ScreenScroll } from '@/shared/ui/screen';
import { Text } from '@/shared/ui/text';
import { withDraft, withMoment, type Insertion } from '../lib/insertions';
import { StoryWriter } from '../model/story-writer';
import { voiceOf } from '../model/voices';
import { MomentTray } from './moment-tray';

interface Props {
  weekKey: string;
  subtitle: string;
  notices: ReactNode;
  onWritten: () => void;
}

export function StoryEditor({
  weekKey,
  subtitle,
  notices,
  onWritten,
}: Props): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const moments = useWeekMoments(weekKey);
  const people = useJournal((state) => state.people);
  const [writer] = useState(() => new StoryWriter(journal, weekKey));
  const { story, typed, undoable, status, saveFailure } = useStore(
    writer.store
  );
  useEffect(() => writer.follow(), [writer]);
  useSaveOnLeave(() => writer.save());

  const action = useAction();
  const [refusal, setRefusal] = useState<unknown>(null);
  const input = useRef<TextInput>(null);
  const cursor = useRef(Infinity);
  // Set only to move the cursor; a selection held all the time fights the keyboard.
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  useEffect(() => {
    if (selection) input.current?.focus();
  }, [selection]);

  function insert(make: () => Insertion): void {
    try {
      const insertion = make();
      writer.insert(insertion.story);
      writer.saveQuietly();
      cursor.current = insertion.cursor;
      setSelection({ start: insertion.cursor, end: insertion.cursor });
      setRefusal(null);
    } catch (failure) {
      setRefusal(failure);
    }
  }

  function edit(change: () => void): void {
    setSelection(undefined);
    setRefusal(null);
    change();
  }

  async function finish(): Promise<void> {
    try {
      await writer.finish();
    } catch (failure) {
      setRefusal(failure);
      return;
    }
    if (writer.store.getState().story.state === 'written') onWritten();
    else goBack();
  }

  const included = moments.filter(({ id }) =>
    story.offeredMomentIds.includes(id)
  ).length;
  const facts = [
    included > 0 && t('story.included', { included, count: moments.length }),
    status !== 'untouched' &&
      !saveFailure &&
      t(status === 'saved' ? 'story.saved' : 'story.saving'),
  ];
  return (
    <Screen
      fullWidth={moments.length > 0}
      title={t('journal.story.title')}
      subtitle={subtitle}
      // After a failure that is already on the screen, Back still leaves.
      onBack={
        saveFailure
          ? goBack
          : () => void action.run(() => writer.save().then(goBack))
      }
      actions={
        <Button
          compact
          label={t('common.done')}
          onPress={() => void action.run(finish)}
        />
      }
    >
      <View className={wide ? 'flex-1 flex-row' : 'flex-1'}>
        <ScreenScroll className="gap-sm py-sm wide:py-lg">
          {notices}
          {saveFailure ? (
            <Notice tone="danger" message={explainFailure(saveFailure, t)}>
              <Button
                compact
                look="outline"
                label={t('common.retry')}
                onPress={() => writer.saveQuietly()}
              />
            </Notice>
          ) : refusal ? (
            <Notice message={explainFailure(refusal, t)} />
          ) : null}
          <View className="flex-row items-center gap-xs">
            <View className="flex-1 items-start">
              {moments.length > 0 ? (
                <Button
                  compact
                  look="tinted"
                  icon="feather"
                  label={t(story.text ? 'story.add' : 'story.start')}
                  onPress={() =>
                    insert(() =>
                      withDraft(story, { moments, people, voice: voiceOf() })
                    )
                  }
                />
              ) : (
                <Text variant="small" className="text-muted">
                  {t('story.noMoments')}
                </Text>
              )}
            </View>
            <IconButton
              label={t('common.undo')}
              icon="corner-up-left"
              disabled={!undoable}
              onPress={() => edit(() => writer.undo())}
            />
            <IconButton
              label={t('story.clear')}
              icon="trash-2"
              disabled={!story.text}
              onPress={() => edit(() => writer.type(''))}
            />
          </View>
          <Field
            ref={input}
            multiline
            hideLabel
            label={t('journal.story.title')}
            placeholder={t('story.placeholder')}
            limit={LIMITS.storyCharacters}
            value={typed}
            selection={selection}
            onChangeText={(text) => edit(() => writer.type(text))}
            onSelectionChange={({ nativeEvent }) => {
              cursor.current = nativeEvent.selection.end;
              setSelection(undefined);
            }}
            blockClassName="min-h-[120px] flex-1"
            className="flex-1"
          />
          <Text variant="caption" className="min-h-lg text-muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </ScreenScroll>
        {moments.length > 0 && (
          <MomentTray
            moments={moments}
            story={story}
            wide={wide}
            onInsert={(moment) =>
              insert(() => withMoment(story, moment, cursor.current, voiceOf()))
            }
          />
        )}
      </View>
    </Screen>
  );
}
