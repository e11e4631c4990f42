import { useMutation, useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type Schema } from '.';

export type Ticket = Schema<'TicketRead'>;

const LIST_KEY = [...queryRoots.tickets, 'list'];

const getTicketKey = (ticketId: string) => [...queryRoots.tickets, ticketId];

export function useTickets() {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor, signal) => api.get('/tickets', { query: { cursor }, signal }),
  });
}

export function useTicket(ticketId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: ({ signal }) => api.get('/tickets/{ticket_id}', { path: { ticket_id: ticketId }, signal }),
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<{ items: Ticket[] }>>(LIST_KEY)
        ?.pages.flatMap((page) => page.items)
        .find((ticket) => ticket.id === ticketId),
  });
}

export function useCreateTicket() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'TicketCreate'>) => api.post('/tickets', { body }),
    onSuccess(ticket) {
      queryClient.setQueryData(getTicketKey(ticket.id), ticket);
      void invalidate('tickets');
    },
  });
}
