import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal, useMoment } from '@/entities/journal';
import { EmptyState, Loading } from '@/shared/ui/placeholder';
import { Screen } from '@/shared/ui/screen';
import { useCapture } from '@/features/moment-capture';
import { MomentComposer } from '@/widgets/moment-composer';

export function CaptureEditPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const capture = useCapture({ momentId: id });
  const moment = useMoment(id);
  const loaded = useJournal((state) => state.loaded);
  if (capture && moment)
    return <MomentComposer key={capture.id} capture={capture} mode="edit" />;
  return (
    <Screen title={t('capture.title.edit')}>
      {loaded && !moment ? (
        <EmptyState icon="trash-2" title={t('journal.momentGone')} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
