export { AppointmentsScreen as default } from './AppointmentsScreen';
