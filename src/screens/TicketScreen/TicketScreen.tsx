import { useTranslation } from 'react-i18next';

import { useTicket } from '../../api/tickets';
import { Button, QueryView, Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation';
import { TicketThread } from './TicketThread';

export function TicketScreen({ route, navigation }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const query = useTicket(route.params.ticketId);

  return (
    <Screen
      title={t('support.ticket.title')}
      onRefresh={query.refetch}
      footer={
        query.data &&
        query.data.status !== 'open' && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('support.newTicket')}
            onPress={() => navigation.replace('NewTicket')}
            requiresNetwork
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={28} width="70%" />
            <Skeleton height={120} />
            <Skeleton height={120} />
          </>
        }
      >
        {(ticket) => <TicketThread ticket={ticket} />}
      </QueryView>
    </Screen>
  );
}
