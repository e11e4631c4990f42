export { ClientsScreen as default } from './ClientsScreen';
