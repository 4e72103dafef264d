import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/entities/journal';
import { weekLabel } from '@/entities/journal/lib/date-labels';
import { StoryEditor } from './story-editor';
import { StoryReader } from './story-reader';

/** A loaded week's story: read once it is written, and edited otherwise. */
export function WeekStoryScreen({
  weekKey,
  notices,
}: {
  weekKey: string;
  notices: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const weekStart = useJournal((state) => state.weekStart);
  const isWritten = useJournal(
    ({ stories }) => stories.get(weekKey)?.state === 'written'
  );
  const [editing, setEditing] = useState(!isWritten);
  if (!isWritten && !editing) setEditing(true);
  const frame = {
    weekKey,
    notices,
    subtitle: weekLabel(weekKey, weekStart, t),
  };
  return editing ? (
    <StoryEditor {...frame} onWritten={() => setEditing(false)} />
  ) : (
    <StoryReader {...frame} onEdit={() => setEditing(true)} />
  );
}
