import { useRecordList } from '../../api/records';
import { useIsOffline } from '../../hooks';
import { matchesQuery } from '../../utils';

/** Searches on the server, or in the cached copy of the list while offline. */
export function useClientSearch(nameQuery: string) {
  const isOffline = useIsOffline();
  const records = useRecordList(isOffline ? '' : nameQuery);
  if (!isOffline || !records.data) {
    return records;
  }
  const items = records.data.items.filter(({ client }) => matchesQuery(client.fullName, nameQuery));
  return { ...records, data: { ...records.data, items } };
}
