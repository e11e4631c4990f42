export { ClientRecordScreen as default } from './ClientRecordScreen';
