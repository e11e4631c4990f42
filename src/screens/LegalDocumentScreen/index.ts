export { LegalDocumentScreen as default } from './LegalDocumentScreen';
