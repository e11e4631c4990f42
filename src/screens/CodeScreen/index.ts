export { CodeScreen as default } from './CodeScreen';
