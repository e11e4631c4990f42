import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '../../src/api/client';
import { syncServerClock } from '../../src/api/serverClock';

/** Monday morning in Istanbul. */
export const TEST_NOW = '2027-03-01T07:00:00+03:00';

/** The HTTP boundary. A request without a handler fails with a 404 that has no API error body. */
export const server = new MockAdapter(httpClient);

export function createErrorBody(code, details = {}) {
  return { code, message: code, ...details };
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** The parsed JSON bodies of the requests made so far. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return server.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

/** Makes the next call of `url` answer `verification_required`, and accepts any code. */
export function requireVerification(method: 'onPost' | 'onPut' | 'onDelete', url: string) {
  server[method](url).replyOnce(403, createErrorBody('verification_required'));
  server.onPost('/auth/code').reply(204, undefined, { 'retry-after': '60' });
  server.onPost('/auth/verify').reply(200, { token: 'session-token', user: null });
}

export const setServerTime = syncServerClock;

beforeEach(() => {
  server.reset();
  server.onGet('/health').reply(200, { status: 'ok' });
  setServerTime(TEST_NOW);
});
