import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';

const DEFAULT_SERVER_URL = 'http://localhost:8000';
const PREVIEW_URL = 'http://localhost:8080';
const METRO_URL = 'http://localhost:8081';
const POLL_INTERVAL_MS = 500;

const serverUrl = `http://${process.env.HOST ?? 'localhost'}:${process.env.PORT ?? 8000}`;

async function waitUntilReady(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([`${serverUrl}/health`, `${PREVIEW_URL}/main.js`, `${METRO_URL}/status`].map(waitUntilReady));
  const previewQuery = serverUrl === DEFAULT_SERVER_URL ? '' : `/?apiUrl=${serverUrl}`;
  console.log(`
Kıvam is running. Press Ctrl-C to stop it.

  Preview   ${PREVIEW_URL}${previewQuery}
  API       ${serverUrl}
  Metro     ${METRO_URL}

The test logins are in dev/README.md.
`);
}

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'preview', command: 'npm run --silent dev:preview' },
    { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['green', 'blue', 'magenta'] },
);

void printAddressesWhenReady();
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
