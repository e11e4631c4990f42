export { RequestsScreen as default } from './RequestsScreen';
