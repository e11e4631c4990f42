import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Ticket } from '../../api/tickets';
import { useCurrentUser } from '../../auth';
import { Avatar, IconBubble, ListGroup, ListRow, Notice, Text } from '../../components';
import { TicketStatusBadge } from '../../components/TicketStatusBadge';
import { layout } from '../../theme';
import { MessageCard } from './MessageCard';

const AVATAR_SIZE = 36;

export function TicketThread({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { appointmentId } = ticket;

  return (
    <>
      <View style={layout.stackTight}>
        <Text variant="value" role="heading">
          {ticket.subject}
        </Text>
        <TicketStatusBadge status={ticket.status} />
      </View>
      {appointmentId ? (
        <ListGroup>
          <ListRow
            icon="calendar-check-outline"
            title={t('support.ticket.appointment')}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId })}
          />
        </ListGroup>
      ) : null}
      <MessageCard
        avatar={<Avatar name={user.fullName} photoUrl={user.photoUrl} size={AVATAR_SIZE} />}
        author={t('support.you')}
        sentAt={ticket.createdAt}
        text={ticket.message}
      />
      {ticket.reply ? (
        <MessageCard
          tone="primary"
          avatar={<IconBubble name="lifebuoy" tone="primary" size={AVATAR_SIZE} />}
          author={t('support.team')}
          sentAt={ticket.repliedAt}
          text={ticket.reply}
        />
      ) : null}
      <Notice
        tone="neutral"
        message={t(ticket.status === 'open' ? 'support.ticket.waiting' : 'support.ticket.followUp')}
      />
    </>
  );
}
