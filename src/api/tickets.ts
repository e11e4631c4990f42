import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type Schema } from '.';
import { findListedItem, updateCachedDetails } from './listedItems';

export type Ticket = Schema<'TicketRead'>;

const LIST_KEY = [...queryRoots.tickets, 'list'];

const buildDetailKey = (ticketId: string) => [...queryRoots.tickets, ticketId];

export function useTickets() {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: LIST_KEY,
    async fetchPage(cursor, signal) {
      const page = await api.get('/tickets', { query: { cursor }, signal });
      updateCachedDetails(queryClient, page.items, buildDetailKey);
      return page;
    },
  });
}

export function useTicket(ticketId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(ticketId),
    queryFn: ({ signal }) => api.get('/tickets/{ticket_id}', { path: { ticket_id: ticketId }, signal }),
    initialData: () => findListedItem<Ticket>(queryClient, LIST_KEY, ticketId),
  });
}

export function useCreateTicket() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'TicketCreate'>) => api.post('/tickets', { body }),
    onSuccess(ticket) {
      queryClient.setQueryData(buildDetailKey(ticket.id), ticket);
      void invalidate('tickets');
    },
  });
}
