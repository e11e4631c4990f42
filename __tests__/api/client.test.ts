import { api, getErrorMessage, getServerNow } from '../../src/api';
import { setSessionToken } from '../../src/api/client';
import { i18n } from '../../src/i18n';
import { createErrorBody, server } from '../support/server';

test('encodes path parameters', async () => {
  server.onGet().reply(200);

  await api.get('/records/{record_id}', { path: { record_id: '../a b' } });

  expect(server.history.get[0].url).toBe('/records/..%2Fa%20b');
});

test('sends the session token with a 15 second timeout', async () => {
  setSessionToken('abc');

  await api.get('/health');

  expect(server.history.get[0]).toMatchObject({ timeout: 15_000, headers: { Authorization: 'Bearer abc' } });
});

test('takes the current time from the response', async () => {
  server.onGet('/health').reply(200, {}, { 'x-server-time': '2031-05-05T10:00:00Z' });

  await api.get('/health');

  expect(getServerNow().toISOString()).toMatch(/^2031-05-05T10:00/);
});

test('rejects with the code and fields of an error response', async () => {
  server.onGet('/health').reply(422, createErrorBody('validation_failed', { fields: { phone: 'too long' } }));

  await expect(api.get('/health')).rejects.toMatchObject({
    code: 'validation_failed',
    status: 422,
    fields: { phone: 'too long' },
  });
});

test("treats a proxy's error page as a network failure", async () => {
  server.onGet('/health').reply(502, '<html>Bad Gateway</html>');

  await expect(api.get('/health')).rejects.toMatchObject({ code: 'network' });
});

test('reads the error body of a failed download', async () => {
  const { buffer } = Uint8Array.from(JSON.stringify(createErrorBody('not_found')), (character) =>
    character.charCodeAt(0),
  );
  server.onGet().reply(404, buffer, { 'content-type': 'application/json' });

  await expect(api.download('/files/reports/{month}/pdf', { path: { month: '2027-03' } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('shows a general message for an unknown error code', async () => {
  server.onGet('/health').reply(409, createErrorBody('added_later'));

  expect(await api.get('/health').catch(getErrorMessage)).toBe(i18n.t('errors.unknown'));
});
