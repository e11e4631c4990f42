export { RescheduleScreen as default } from './RescheduleScreen';
