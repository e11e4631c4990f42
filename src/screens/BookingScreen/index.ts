export { BookingScreen as default } from './BookingScreen';
