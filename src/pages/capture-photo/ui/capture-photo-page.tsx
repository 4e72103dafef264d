import type { ReactNode } from 'react';
import { useCapture } from '@/features/moment-capture';
import { MomentComposer } from '@/widgets/moment-composer';

export function CapturePhotoPage(): ReactNode {
  const capture = useCapture();
  return capture && <MomentComposer capture={capture} mode="photo" />;
}
