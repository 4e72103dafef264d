import { readFileSync } from 'node:fs';
import { aMedia, aMoment, aPerson } from '@test/records';
import type { Seed } from './app';

export const PHOTO = 'fixtures/media/hills.jpg';
export const RECORDING = 'fixtures/media/tone.webm';
export const VIDEO = 'fixtures/media/clip.webm';

const NOTES = {
  en: [
    'First run since the flu. Slow, but I went.',
    'Coffee with Ana, she got the job!',
    'The scan was unclear. I did not know what to say.',
    'Up the hill before sunrise, and the whole valley was ours.',
    'Dinner with Tito, same old jokes',
  ],
  es: [
    'Primera carrera desde la gripe. Despacio, pero salí.',
    'Café con Ana, ¡le dieron el trabajo!',
    'La prueba no fue clara. No supe qué decir.',
    'Subimos antes del amanecer y todo el valle era nuestro.',
    'Cena con Tito, los chistes de siempre',
  ],
};

/** An invented half week that ends just before `NOW`. */
export function sampleWeek(language: 'en' | 'es' = 'en') {
  const [run, coffee, scan, hill, dinner] = NOTES[language];
  const at = (dayAndTime: string) => `2027-01-0${dayAndTime}:00+01:00`;
  const place = (label: string) => ({ lat: 40.42, lon: -3.7, label });
  return {
    people: [
      aPerson({ id: 'ana', name: 'Ana Ruiz' }),
      aPerson({ id: 'enrique', name: 'Enrique', nicknames: ['Tito'] }),
      aPerson({ id: 'sam', name: 'Sam', isPartner: true }),
    ],
    moments: [
      aMoment({
        id: 'run',
        createdAt: at('4T07:40'),
        note: run,
        weather: 'cold',
        place: place('Retiro'),
      }),
      aMoment({
        id: 'coffee',
        createdAt: at('4T17:05'),
        note: coffee,
        personIds: ['ana'],
        mood: 5,
      }),
      aMoment({
        id: 'scan',
        createdAt: at('5T13:20'),
        kind: 'voice',
        transcript: scan,
        marker: 'hardest',
        media: [
          aMedia({
            id: 'voice',
            momentId: 'scan',
            type: 'audio',
            localPath: 'media/voice.webm',
            durationSec: 2,
            bytes: readFileSync(RECORDING).length,
          }),
        ],
      }),
      aMoment({
        id: 'dinner',
        createdAt: at('5T21:30'),
        note: dinner,
        personIds: ['enrique', 'sam'],
        place: place('Casa Lola'),
      }),
      aMoment({
        id: 'hill',
        createdAt: at('6T08:15'),
        kind: 'photo',
        note: hill,
        marker: 'best',
        personIds: ['sam'],
        media: [
          aMedia({
            id: 'hills',
            momentId: 'hill',
            bytes: readFileSync(PHOTO).length,
          }),
        ],
      }),
    ],
    files: {
      'media/hills.jpg': readFileSync(PHOTO),
      'media/voice.webm': readFileSync(RECORDING),
    },
  } satisfies Seed;
}
