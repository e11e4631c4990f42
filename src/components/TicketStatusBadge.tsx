import { useTranslation } from 'react-i18next';

import type { Ticket } from '../api/tickets';
import type { Tone } from '../theme';
import { Badge } from './Badge';

export const ticketTones: Record<Ticket['status'], Tone> = { open: 'warning', answered: 'primary', closed: 'neutral' };

export function TicketStatusBadge({ status }: Pick<Ticket, 'status'>) {
  const { t } = useTranslation();
  return <Badge label={t(`support.status.${status}`)} tone={ticketTones[status]} />;
}
