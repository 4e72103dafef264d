export { ShortcutsPage } from './ui/shortcuts-page';
