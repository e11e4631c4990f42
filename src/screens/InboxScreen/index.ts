export { InboxScreen as default } from './InboxScreen';
