import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { journal } from '@/entities/journal';
import { nearbyLabel } from '@/features/moment-capture';
import { currentCoordinates } from '@/shared/device/location';
import { Chip, ChipGroup } from '@/shared/ui/chip';
import { Field } from '@/shared/ui/field';
import { Notice } from '@/shared/ui/notice';
import type { PartProps } from '../model/part-props';
import { PermissionNotice } from './permission-notice';

export function PlaceField({
  capture,
  moment: { place },
}: PartProps): ReactNode {
  const { t } = useTranslation();
  const [phase, setPhase] = useState<'idle' | 'locating' | 'denied' | 'failed'>(
    'idle'
  );
  const [offer, setOffer] = useState<string | null>(null);
  const locating = phase === 'locating';

  useEffect(() => {
    if (!locating) return;
    let wanted = true;
    currentCoordinates().then(
      (here) => {
        if (!wanted) return;
        setPhase(here ? 'idle' : 'denied');
        if (!here) return;
        capture.set({ place: { ...here, label: '' } });
        setOffer(nearbyLabel(here, journal.store.getState().weeks.values()));
      },
      () => wanted && setPhase('failed')
    );
    return () => {
      wanted = false;
    };
  }, [locating, capture]);

  function toggle(): void {
    if (place) capture.set({ place: null });
    setPhase(place || locating ? 'idle' : 'locating');
  }

  return (
    <View className="gap-sm">
      <ChipGroup title={t('capture.place')}>
        <Chip
          icon="map-pin"
          label={t(locating ? 'capture.locating' : 'capture.location')}
          selected={locating || place !== null}
          onPress={toggle}
        />
        {place && !place.label && offer ? (
          <Chip
            icon="plus"
            label={offer}
            onPress={() => capture.set({ place: { ...place, label: offer } })}
          />
        ) : null}
      </ChipGroup>
      {place && (
        <Field
          label={t('capture.placeName')}
          value={place.label}
          onChangeText={(label) => capture.set({ place: { ...place, label } })}
        />
      )}
      {phase === 'denied' && <PermissionNotice denied="location" />}
      {phase === 'failed' && <Notice message={t('capture.locationFailed')} />}
    </View>
  );
}
