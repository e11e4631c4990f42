export { NoteEditorScreen as default } from './NoteEditorScreen';
