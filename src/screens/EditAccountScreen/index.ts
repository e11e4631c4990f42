export { EditAccountScreen as default } from './EditAccountScreen';
