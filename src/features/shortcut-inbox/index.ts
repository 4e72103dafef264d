export { drainInbox } from './model/inbox';
export { InboxNotice } from './ui/inbox-notice';
