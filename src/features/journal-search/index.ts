export { excerptOf, parseQuery, QUERY_CHARACTERS } from './lib/match';
export { searchJournal, type Hit, type Results } from './lib/search';
