import { spawnSync } from 'node:child_process';

const { error, status } = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import fastapi, psycopg']);

if (error) {
  console.error(
    'Poetry is not on PATH. Install it (https://python-poetry.org/docs/), then run: poetry -C server install',
  );
  process.exit(1);
}
if (status !== 0) {
  console.error("The server's Python packages are missing. Run: poetry -C server install");
  process.exit(1);
}
