import type { Api, Session } from './api';

const DEFAULT_PROFILE = {
  bio: 'Ev mutfağına uyan programlarla çalışıyorum.',
  specialties: ['weight_management'],
  city: 'İzmir',
  district: 'Karşıyaka',
  clinicAddress: 'Bostanlı Mah. Cemal Gürsel Cad. No: 12',
  licenseNo: '48213',
  modes: ['online', 'in_person'],
  priceOnline: 60_000,
  priceInPerson: 80_000,
};

const DEFAULT_WORKING_HOURS = {
  slotMinutes: 60,
  bufferMinutes: 0,
  ranges: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })),
};

export async function createPublishedDietitian(
  api: Api,
  { fullName = 'Elif Aydın', profile = {}, workingHours = {} } = {},
) {
  const user = await api.signUpDietitian(fullName);
  await api.request('PUT', '/profile', { user, body: { fullName, ...DEFAULT_PROFILE, ...profile } });
  await api.request('PUT', '/working-hours', { user, body: { ...DEFAULT_WORKING_HOURS, ...workingHours } });
  await api.verifyAction(user, 'publish_profile');
  await api.request('PUT', '/profile/published', { user, body: { published: true } });
  return user;
}

interface AppointmentOptions {
  client: Session;
  dietitian: Session;
  start?: string;
  mode?: 'online' | 'in_person';
  note?: string;
}

export function createPendingAppointment(
  api: Api,
  { client, dietitian, start = '2027-03-02T10:00:00+03:00', mode = 'online', note }: AppointmentOptions,
) {
  return api.request('POST', '/appointments', { user: client, body: { dietitianId: dietitian.id, start, mode, note } });
}

export async function createConfirmedAppointment(api: Api, options: AppointmentOptions) {
  const appointment = await createPendingAppointment(api, options);
  await api.request('POST', `/appointments/${appointment.id}/confirm`, { user: options.dietitian });
  return api.request('GET', `/appointments/${appointment.id}`, { user: options.client });
}
