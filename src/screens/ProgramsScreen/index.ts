export { ProgramsScreen as default } from './ProgramsScreen';
