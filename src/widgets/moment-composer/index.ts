export { MomentComposer } from './ui/moment-composer';
export { PermissionNotice } from './ui/permission-notice';
export { LanguageChips } from './ui/language-chips';
