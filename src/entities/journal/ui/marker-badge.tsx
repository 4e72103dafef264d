import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/ui/badge';
import type { Marker } from '../lib/schemas';
import { MARKER_ICONS } from './icons';

export function MarkerBadge({ marker }: { marker: Marker }): ReactNode {
  const { t } = useTranslation();
  if (marker === 'none') return null;
  return (
    <Badge
      tone={marker}
      icon={MARKER_ICONS[marker]}
      label={t(`journal.marker.${marker}`)}
    />
  );
}
