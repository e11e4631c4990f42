export { SupportScreen as default } from './SupportScreen';
