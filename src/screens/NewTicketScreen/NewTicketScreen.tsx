import type { ScreenProps } from '../../navigation';
import { AppointmentTicketForm } from './AppointmentTicketForm';
import { TicketForm } from './TicketForm';

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const appointmentId = route.params?.appointmentId;
  return appointmentId ? <AppointmentTicketForm appointmentId={appointmentId} /> : <TicketForm />;
}
