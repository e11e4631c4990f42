import { api } from '.';

/** Not a query: the URL is a credential, and the query cache is written to disk. */
export async function fetchJoinUrl(appointmentId: string): Promise<string> {
  const { url } = await api.post('/appointments/{appointment_id}/join', { path: { appointment_id: appointmentId } });
  return url;
}
