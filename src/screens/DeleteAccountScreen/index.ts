export { DeleteAccountScreen as default } from './DeleteAccountScreen';
