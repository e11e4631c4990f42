export { VideoRoomScreen as default } from './VideoRoomScreen';
