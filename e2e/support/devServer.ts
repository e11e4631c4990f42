import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

const PYTHON_MODULE_ARGUMENTS = ['-C', path.resolve(__dirname, '../../server'), 'run', 'python', '-m'];
const POLL_INTERVAL_MS = 200;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function createTemporaryDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///kivam_dev');
  url.pathname = `/kivam_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
}

async function isHealthy(url: string) {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok;
}

async function copyDatabase(templateName: string, databaseUrl: string) {
  const url = new URL(databaseUrl);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  await promisify(execFile)('createdb', ['--maintenance-db', url.href, '--template', templateName, name]);
}

export interface DevServerOptions {
  isSeeded: boolean;
  startTime: string;
  /** The name of a database whose rows the server starts with. */
  templateDatabase?: string;
}

/** Starts the dev server on a free port. `stop` also drops its temporary database. */
export async function startDevServer({ isSeeded, startTime, templateDatabase }: DevServerOptions) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: String(port),
    DATABASE_URL: createTemporaryDatabaseUrl(),
    SEED: String(isSeeded),
    CLOCK_START: startTime,
  };
  if (templateDatabase) {
    await copyDatabase(templateDatabase, env.DATABASE_URL);
  }
  const child = spawn('poetry', [...PYTHON_MODULE_ARGUMENTS, 'dev'], { env });
  const exitPromise = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  async function stop() {
    child.kill();
    await exitPromise;
    await promisify(execFile)('poetry', [...PYTHON_MODULE_ARGUMENTS, 'dev.drop_database'], { env });
  }

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      await stop().catch(() => undefined);
      throw new Error(`The dev server exited with code ${child.exitCode}:\n${output}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }

  /** Returns what the server has printed since the previous call. */
  function drainOutput() {
    const text = output;
    output = '';
    return text;
  }

  return { url, databaseUrl: env.DATABASE_URL, stop, drainOutput };
}

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
