export { ProfilePreviewScreen as default } from './ProfilePreviewScreen';
