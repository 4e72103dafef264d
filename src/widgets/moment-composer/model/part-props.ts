import type { Moment } from '@/entities/journal/lib/schemas';
import type { Capture } from '@/features/moment-capture';

export interface PartProps {
  capture: Capture;
  /** As Save would store it. */
  moment: Moment;
}
