import { blankMoment } from '@/entities/journal/lib/moment';
import type { Media, Moment, Person } from '@/entities/journal/lib/schemas';

export function aMoment(fields: Partial<Moment> & { id: string }): Moment {
  return {
    ...blankMoment(fields.id, fields.createdAt ?? '2027-01-05T10:00:00+01:00'),
    ...fields,
  };
}

export function aPerson(
  fields: Partial<Person> & { id: string; name: string }
): Person {
  return {
    nicknames: [],
    isPartner: false,
    partnerSince: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    updatedBy: '',
    deleted: false,
    ...fields,
  };
}

export function aMedia(
  fields: Partial<Media> & { id: string; momentId: string }
): Media {
  return {
    type: 'photo',
    localPath: `media/${fields.id}.jpg`,
    durationSec: null,
    bytes: 3,
    syncState: 'local',
    awaitsFile: false,
    ...fields,
  };
}
