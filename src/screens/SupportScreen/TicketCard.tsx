import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ticket } from '../../api/tickets';
import { Card, Text } from '../../components';
import { TicketStatusBadge, ticketTones } from '../../components/TicketStatusBadge';
import { layout } from '../../theme';
import { formatDate } from '../../utils';

export function TicketCard({ ticket, onPress }: { ticket: Ticket; onPress(): void }) {
  const { t } = useTranslation();
  const date = formatDate(ticket.createdAt, 'dayMonthYear');
  return (
    <Card
      stripeTone={ticketTones[ticket.status]}
      accessibilityLabel={[ticket.subject, t(`support.status.${ticket.status}`), date].join(', ')}
      onPress={onPress}
      style={layout.stackTight}
    >
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {ticket.subject}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {ticket.reply ? `${t('support.team')}: ${ticket.reply}` : ticket.message}
        </Text>
      </View>
      <View style={layout.rowBetween}>
        <TicketStatusBadge status={ticket.status} />
        <Text variant="caption" color="textSecondary" style={layout.shrink}>
          {date}
        </Text>
      </View>
    </Card>
  );
}
