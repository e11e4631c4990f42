import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '../i18n/useLanguage';
import { api, queryRoots, type Schema } from '.';

export function useLegalDocument(document: Schema<'LegalDocumentRead'>['document']) {
  const { language: locale } = useLanguage();
  return useQuery({
    queryKey: [...queryRoots.legal, document, locale],
    queryFn: ({ signal }) => api.get('/legal/{document}', { path: { document }, query: { locale }, signal }),
  });
}

export function useSupportContact() {
  return useQuery({
    queryKey: [...queryRoots.legal, 'supportContact'],
    queryFn: ({ signal }) => api.get('/support-contact', { signal }),
  });
}
