export { ProgramScreen as default } from './ProgramScreen';
