export { PdfPreviewScreen as default } from './PdfPreviewScreen';
