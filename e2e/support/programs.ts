import { randomUUID } from 'node:crypto';
import type { Api, Session } from './api';

const MEALS = [
  {
    name: 'Kahvaltı',
    time: '08:00',
    items: '1 haşlanmış yumurta, 30 g beyaz peynir, 1 dilim tam buğday ekmeği\nDomates, salatalık, 5 zeytin',
  },
  { name: 'Kuşluk', time: '10:30', items: '1 elma, 2 tam ceviz' },
  {
    name: 'Öğle yemeği',
    time: '13:00',
    items:
      '1 kase mercimek çorbası, 120 g ızgara tavuk, 4 yemek kaşığı bulgur pilavı, bol limonlu mevsim salatası, 1 bardak ayran',
  },
  { name: 'İkindi', time: '16:00', items: '½ simit, 1 dilim lor peyniri' },
  { name: 'Akşam yemeği', time: '19:00', items: '6 yemek kaşığı zeytinyağlı taze fasulye, 1 kase yoğurt' },
  { name: 'Gece öğünü', time: '21:30', items: '1 bardak kefir' },
];

/** Saves an assigned program with 6 meals a day for the dietitian's first client. Monday 2027-03-01 is its third day. */
export async function createProgram(api: Api, dietitian: Session, { dayCount = 14, ...overrides } = {}) {
  const records = await api.request('GET', '/records', { user: dietitian });
  const body = {
    recordId: records.items[0].id,
    title: 'Bahar dengesi',
    startDate: '2027-02-27',
    endDate: new Date(Date.UTC(2027, 1, 26 + dayCount)).toISOString().slice(0, 10),
    status: 'assigned',
    days: Array.from({ length: dayCount }, (_, dayIndex) => ({ dayIndex, meals: MEALS })),
    ...overrides,
  };
  return api.request('PUT', `/programs/${randomUUID()}`, { user: dietitian, body });
}
