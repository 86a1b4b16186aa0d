import os from 'node:os';
import path from 'node:path';

import { DEVELOPMENT_BASE_PORT, END_TO_END_BASE_PORT, getPorts, type Ports } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SAMPLES_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/public/samples');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const DEFAULTS_BY_MODE = {
  dev: { basePort: DEVELOPMENT_BASE_PORT, redisUrl: 'redis://127.0.0.1:6379/2' },
  e2e: { basePort: END_TO_END_BASE_PORT, redisUrl: 'redis://127.0.0.1:6379/3' },
};

export interface StackConfig {
  ports: Ports;
  apiUrl: string;
  previewUrl: string;
  databaseName: string;
  databaseUrl: string;
  redisUrl: string;
  dataDirectory: string;
  mailDirectory: string;
}

/** DATABASE_URL selects only the server and role, so the database that it names is never seeded or dropped. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? `postgresql://${os.userInfo().username}@127.0.0.1:5432`);
  url.pathname = databaseName;
  return url.href;
}

/**
 * Stacks that run at the same time each need their own TSIDEB_BASE_PORT and their own database number in
 * REDIS_URL, which separates the task queue and names the Socket.IO channel.
 */
export function getStackConfig(mode: keyof typeof DEFAULTS_BY_MODE): StackConfig {
  const defaults = DEFAULTS_BY_MODE[mode];
  const basePort = Number(process.env.TSIDEB_BASE_PORT ?? defaults.basePort);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new RangeError(
      `TSIDEB_BASE_PORT must be an integer from 1024 to 65000, got ${process.env.TSIDEB_BASE_PORT}`,
    );
  }
  const ports = getPorts(basePort);
  const databaseName = `tsideb_${mode}_${basePort}`;
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data', `${mode}-${basePort}`);
  return {
    ports,
    apiUrl: `http://127.0.0.1:${ports.api}`,
    previewUrl: `http://localhost:${ports.preview}`,
    databaseName,
    databaseUrl: getDatabaseUrl(databaseName),
    redisUrl: process.env.REDIS_URL ?? defaults.redisUrl,
    dataDirectory,
    mailDirectory: path.join(dataDirectory, 'mail'),
  };
}
