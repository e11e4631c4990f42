import type { Note } from '../../src/api/notes';
import type { ClientRecord } from '../../src/api/records';
import { createPage, server } from './server';
import { client } from './users';

export const RECORD_PATH = '/records/record-1';
export const NOTE_PATH_PATTERN = /^\/records\/record-1\/notes\/.+/;

export const record: ClientRecord = {
  id: 'record-1',
  client: { id: client.id, fullName: client.fullName, photoUrl: null, isDeleted: false },
  phone: client.phone,
  canBookFollowUp: true,
  birthYear: 1993,
  age: 34,
  heightCm: 168,
  goal: 'Reach 72 kg',
  bmi: 27.8,
  measurements: [
    { id: 'measurement-2', date: '2027-02-22', weightKg: 78.4, waistCm: 86 },
    { id: 'measurement-1', date: '2026-11-30', weightKg: 84.2, waistCm: 93 },
  ],
};

export const note: Note = {
  id: 'note-1',
  body: 'First visit',
  createdAt: '2027-02-22T07:00:00Z',
  updatedAt: '2027-02-22T07:00:00Z',
};

export function mockRecord(changes: Partial<ClientRecord> = {}, notes: Note[] = [note]) {
  server.onGet(RECORD_PATH).reply(200, { ...record, ...changes });
  server.onGet(`${RECORD_PATH}/notes`).reply(200, createPage(notes));
}

export function getNoteRequests() {
  return server.history.put
    .filter(({ url }) => NOTE_PATH_PATTERN.test(url))
    .map(({ url, data }) => ({ noteId: url.split('/').at(-1), ...JSON.parse(data) }));
}
