export { AppointmentDetailScreen as default } from './AppointmentDetailScreen';
