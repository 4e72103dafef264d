export const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take photos and videos for your moments.',
    NSMicrophoneUsageDescription:
      'Record voice moments and the sound of videos.',
    NSPhotoLibraryUsageDescription: 'Add photos and videos to your moments.',
    NSLocationWhenInUseUsageDescription:
      'Add your location to a moment when you ask for it.',
    NSFaceIDUsageDescription: 'Unlock your journal.',
    NSSpeechRecognitionUsageDescription:
      'Turn voice moments into text on this phone.',
    NSLocalNetworkUsageDescription:
      'Sync with your own database, if it is on this network.',
  },
  es: {
    NSCameraUsageDescription: 'Haz fotos y vídeos para tus momentos.',
    NSMicrophoneUsageDescription:
      'Graba momentos de voz y el sonido de los vídeos.',
    NSPhotoLibraryUsageDescription: 'Añade fotos y vídeos a tus momentos.',
    NSLocationWhenInUseUsageDescription:
      'Añade tu ubicación a un momento cuando lo pidas.',
    NSFaceIDUsageDescription: 'Desbloquea tu diario.',
    NSSpeechRecognitionUsageDescription:
      'Convierte los momentos de voz en texto en este teléfono.',
    NSLocalNetworkUsageDescription:
      'Sincroniza con tu propia base de datos, si está en esta red.',
  },
};

/** Spanish by table, keyed by the English in `native/ios/CaptureIntents.swift`. */
export const INTENT_STRINGS = {
  AppShortcuts: {
    'Add a moment to ${applicationName}':
      'Añade un momento a ${applicationName}',
    'Write in ${applicationName}': 'Escribe en ${applicationName}',
    'Record a moment in ${applicationName}':
      'Graba un momento en ${applicationName}',
    'Take a photo for ${applicationName}':
      'Haz una foto para ${applicationName}',
  },
  Localizable: {
    'Add text moment': 'Añadir momento de texto',
    'Record voice moment': 'Grabar momento de voz',
    'Take photo moment': 'Hacer momento con foto',
    Text: 'Texto',
    Marker: 'Marca',
    'Mood (1 to 5)': 'Ánimo (de 1 a 5)',
    Date: 'Fecha',
    Best: 'Lo mejor',
    Hardest: 'Lo más difícil',
    'What happened?': '¿Qué ha pasado?',
    'Saved to your journal.': 'Guardado en tu diario.',
    'The moment was not saved. Free some space and try again.':
      'No se ha guardado el momento. Libera espacio y vuelve a intentarlo.',
    'Choose a mood from 1 to 5.': 'Elige un ánimo de 1 a 5.',
    'Choose a date that is not in the future.':
      'Elige una fecha que no sea futura.',
  },
};
