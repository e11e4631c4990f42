export { ChangePhoneScreen as default } from './ChangePhoneScreen';
