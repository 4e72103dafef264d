import enArchive from './en/archive.json';
import enCapture from './en/capture.json';
import enCommon from './en/common.json';
import enDiagnostics from './en/diagnostics.json';
import enHome from './en/home.json';
import enJournal from './en/journal.json';
import enLock from './en/lock.json';
import enLookBack from './en/lookBack.json';
import enMentions from './en/mentions.json';
import enMoment from './en/moment.json';
import enPeople from './en/people.json';
import enSearch from './en/search.json';
import enSettings from './en/settings.json';
import enShortcuts from './en/shortcuts.json';
import enStory from './en/story.json';
import enSync from './en/sync.json';
import esArchive from './es/archive.json';
import esCapture from './es/capture.json';
import esCommon from './es/common.json';
import esDiagnostics from './es/diagnostics.json';
import esHome from './es/home.json';
import esJournal from './es/journal.json';
import esLock from './es/lock.json';
import esLookBack from './es/lookBack.json';
import esMentions from './es/mentions.json';
import esMoment from './es/moment.json';
import esPeople from './es/people.json';
import esSearch from './es/search.json';
import esSettings from './es/settings.json';
import esShortcuts from './es/shortcuts.json';
import esStory from './es/story.json';
import esSync from './es/sync.json';

export const english = {
  archive: enArchive,
  capture: enCapture,
  common: enCommon,
  diagnostics: enDiagnostics,
  home: enHome,
  journal: enJournal,
  lock: enLock,
  lookBack: enLookBack,
  mentions: enMentions,
  moment: enMoment,
  people: enPeople,
  search: enSearch,
  settings: enSettings,
  shortcuts: enShortcuts,
  story: enStory,
  sync: enSync,
};

export const spanish: typeof english = {
  archive: esArchive,
  capture: esCapture,
  common: esCommon,
  diagnostics: esDiagnostics,
  home: esHome,
  journal: esJournal,
  lock: esLock,
  lookBack: esLookBack,
  mentions: esMentions,
  moment: esMoment,
  people: esPeople,
  search: esSearch,
  settings: esSettings,
  shortcuts: esShortcuts,
  story: esStory,
  sync: esSync,
};
