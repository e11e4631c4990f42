export { FollowUpScreen as default } from './FollowUpScreen';
