import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';

import { PYTHON_PATH, type StackConfig } from './config';

const CONNECT_TIMEOUT_MS = 2000;

async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port, signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function assertReachable(
  name: string,
  url: string,
  defaultPort: number,
  variable: string,
): Promise<void> {
  const { hostname, port, host } = new URL(url);
  if (!(await isPortOpen(hostname, Number(port || defaultPort)))) {
    throw new Error(`${name} is not reachable at ${host}; start it or set ${variable}.`);
  }
}

export async function assertPrerequisites(stack: StackConfig, requiredPorts: number[]): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error("The server's Python packages are missing; run `poetry -C server install`.");
  }
  await assertReachable('PostgreSQL', stack.databaseUrl, 5432, 'DATABASE_URL');
  await assertReachable('Redis', stack.redisUrl, 6379, 'REDIS_URL');
  for (const port of requiredPorts) {
    if (await isPortOpen('localhost', port)) {
      throw new Error(`Port ${port} is in use; stop its process or set TSIDEB_BASE_PORT.`);
    }
  }
}
