import { useQuery } from '@tanstack/react-query';

import { api, queryRoots, type Schema } from '.';
import { useLanguage } from '../i18n/useLanguage';

export type Reminder = Schema<'ReminderRead'>;

export function useUpcomingReminders() {
  const { language: locale } = useLanguage();
  return useQuery({
    queryKey: [...queryRoots.reminders, locale],
    queryFn: ({ signal }) => api.get('/reminders', { query: { locale }, signal }),
  });
}

export function reportLocalReminders(ids: string[], signal: AbortSignal) {
  return api.put('/reminders/local', { body: { ids }, signal });
}
