import { useMutation, useQuery } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type Schema } from '.';
import { useLanguage } from '../i18n/useLanguage';

export type Notification = Schema<'NotificationRead'>;

export function useNotifications() {
  const { language: locale } = useLanguage();
  return usePagedQuery({
    queryKey: [...queryRoots.notifications, 'list', locale],
    fetchPage: (cursor, signal) => api.get('/notifications', { query: { cursor, locale }, signal }),
  });
}

export function useNotificationStatus() {
  const { language: locale } = useLanguage();
  return useQuery({
    queryKey: [...queryRoots.notifications, 'status', locale],
    queryFn: ({ signal }) => api.get('/notifications/status', { query: { locale }, signal }),
  });
}

/** Marks the notification with `id`, or the whole inbox without one. */
export function useMarkNotificationsRead() {
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'NotificationReadUpdate'>) => api.post('/notifications/read', { body }),
    onSuccess: () => invalidate('notifications'),
  });
}

export function acknowledgeNotifications(ids: string[]) {
  return api.post('/notifications/acknowledge', { body: { ids } });
}
