import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCapture } from '@/features/moment-capture';
import { MomentComposer } from '@/widgets/moment-composer';

export function CaptureTextPage(): ReactNode {
  const { text } = useLocalSearchParams<{ text?: string | string[] }>();
  const capture = useCapture({ text: [text].flat().join(' '), resume: true });
  return (
    capture && <MomentComposer key={capture.id} capture={capture} mode="text" />
  );
}
