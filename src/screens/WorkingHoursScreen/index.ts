export { WorkingHoursScreen as default } from './WorkingHoursScreen';
