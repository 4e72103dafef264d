export { ArchiveSettings } from './ui/archive-settings';
