import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTickets } from '../../api/tickets';
import { Button, EmptyState, ListGroup, ListRow, PagedList, Screen, SectionHeader, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { TicketCard } from './TicketCard';

const LEGAL_DOCUMENTS = [
  { kind: 'terms', icon: 'file-document-outline' },
  { kind: 'privacy_notice', icon: 'shield-lock-outline' },
  { kind: 'disclaimer', icon: 'stethoscope' },
] as const;

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation();
  const query = useTickets();

  const listHeader = (
    <View style={layout.stack}>
      <ListGroup>
        {LEGAL_DOCUMENTS.map(({ kind, icon }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={t(`auth.legal.${kind}`)}
            onPress={() => navigation.navigate('LegalDocument', { document: kind })}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('support.tickets')} />
    </View>
  );

  return (
    <Screen
      title={t('support.title')}
      isScrollable={false}
      footer={
        <Button
          label={t('support.newTicket')}
          icon="plus"
          onPress={() => navigation.navigate('NewTicket')}
          requiresNetwork
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(ticket) => ticket.id}
        renderItem={({ item }) => (
          <TicketCard ticket={item} onPress={() => navigation.navigate('Ticket', { ticketId: item.id })} />
        )}
        ListHeaderComponent={listHeader}
        skeleton={[0, 1].map((index) => (
          <Skeleton key={index} height={120} />
        ))}
        emptyState={
          <EmptyState icon="forum-outline" title={t('support.empty.title')} message={t('support.empty.message')} />
        }
      />
    </Screen>
  );
}
