export { TicketScreen as default } from './TicketScreen';
