export { PublishScreen as default } from './PublishScreen';
