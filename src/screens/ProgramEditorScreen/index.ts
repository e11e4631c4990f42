export { ProgramEditorScreen as default } from './ProgramEditorScreen';
