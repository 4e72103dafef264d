import {
  Camera,
  Map as MapView,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useMemo, type ReactNode } from 'react';
import type { Place } from '@/entities/journal/lib/schemas';
import { usePalette } from '@/shared/ui/theme';
import { worldOutlines } from '../lib/outlines';

/** The style holds all of its data and no URL, so the map asks no server. */
export function PlaceMap({ lat, lon }: Place): ReactNode {
  const { surface, outline, action, page } = usePalette();
  const style = useMemo(
    (): StyleSpecification => ({
      version: 8,
      sources: {
        world: { type: 'geojson', data: worldOutlines() },
        pin: {
          type: 'geojson',
          data: { type: 'Point', coordinates: [lon, lat] },
        },
      },
      layers: [
        {
          id: 'ground',
          type: 'background',
          paint: { 'background-color': surface },
        },
        {
          id: 'world',
          type: 'line',
          source: 'world',
          paint: { 'line-color': outline },
        },
        {
          id: 'pin',
          type: 'circle',
          source: 'pin',
          paint: {
            'circle-radius': 7,
            'circle-color': action,
            'circle-stroke-color': page,
            'circle-stroke-width': 2,
          },
        },
      ],
    }),
    [lat, lon, surface, outline, action, page]
  );
  return (
    <MapView
      mapStyle={style}
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
    >
      <Camera initialViewState={{ center: [lon, lat], zoom: 3 }} maxZoom={6} />
    </MapView>
  );
}
