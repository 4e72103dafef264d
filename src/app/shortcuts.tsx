export { ShortcutsPage as default } from '@/pages/shortcuts';
