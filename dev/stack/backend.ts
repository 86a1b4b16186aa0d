import path from 'node:path';

import waitOn from 'wait-on';

import { SERVER_DIRECTORY, type StackConfig } from './config';
import { createDatabaseIfMissing } from './database';
import { type ProcessSpec, runProcess } from './processes';

type Environment = Record<string, string>;

export const STARTUP_TIMEOUT_MS = 120_000;
/** With the default timeout, gunicorn kills a worker that starts slowly on a busy computer. */
const GUNICORN_FLAGS = '--timeout 0 --graceful-timeout 1 --no-control-socket';

function getServerEnvironment(stack: StackConfig): Environment {
  return {
    DATABASE_URL: stack.databaseUrl,
    REDIS_URL: stack.redisUrl,
    MEDIA_URL: path.join(stack.dataDirectory, 'media'),
    SECRET_KEY: 'development-secret-key-never-used-in-production',
    ENCRYPTION_KEYS: `1:${Buffer.alloc(32, 'development').toString('base64')}`,
    SMTP_URL: `smtp://127.0.0.1:${stack.ports.smtp}`,
    CORS_ORIGINS: `${stack.previewUrl},http://127.0.0.1:${stack.ports.preview}`,
    BCRYPT_ROUNDS: '4',
    PYTHONUNBUFFERED: '1',
  };
}

function buildServerProcess(name: string, moduleCommand: string, env: Environment): ProcessSpec {
  return { name, command: `.venv/bin/python -m ${moduleCommand}`, cwd: SERVER_DIRECTORY, env };
}

export async function prepareDatabase(stack: StackConfig): Promise<void> {
  await createDatabaseIfMissing(stack.databaseName);
  await runProcess(
    buildServerProcess(
      'migrate',
      'flask --app tsideb.app:create_app db upgrade',
      getServerEnvironment(stack),
    ),
  );
}

/** Returns the API, the Celery worker and the SMTP sink. */
export function buildBackendServices(
  stack: StackConfig,
  options: { apiHost: string; reload: boolean; environment?: Environment },
): ProcessSpec[] {
  const env = { ...getServerEnvironment(stack), ...options.environment };
  const apiFlags = `--bind ${options.apiHost}:${stack.ports.api}${options.reload ? ' --reload' : ''}`;
  return [
    buildServerProcess('api', `gunicorn tsideb.wsgi:app ${GUNICORN_FLAGS} ${apiFlags}`, env),
    buildServerProcess('worker', 'celery --quiet --app tsideb.worker:celery_app worker --pool solo', env),
    {
      name: 'mail',
      command: 'server/.venv/bin/python dev/smtp_sink.py',
      env: { SMTP_PORT: stack.ports.smtp, MAIL_DIRECTORY: stack.mailDirectory },
    },
  ];
}

export function buildBeatService(stack: StackConfig): ProcessSpec {
  const schedulePath = path.relative(SERVER_DIRECTORY, path.join(stack.dataDirectory, 'beat-schedule'));
  return buildServerProcess(
    'beat',
    `celery --quiet --app tsideb.worker:celery_app beat --schedule ${schedulePath}`,
    getServerEnvironment(stack),
  );
}

/** gunicorn opens the port first and queues requests until its worker has started. */
export function waitForApi(stack: StackConfig): Promise<void> {
  return waitOn({ resources: [`tcp:127.0.0.1:${stack.ports.api}`], timeout: STARTUP_TIMEOUT_MS });
}
