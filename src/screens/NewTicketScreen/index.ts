export { NewTicketScreen as default } from './NewTicketScreen';
