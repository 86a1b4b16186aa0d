import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';

import { sendCode } from '@/api/generated';

import { createApiClient } from './api-client';
import { readLatestCode } from './mailbox';
import { seedShops } from './seed/seed-shops';
import { buildBackendServices, prepareDatabase, STARTUP_TIMEOUT_MS, waitForApi } from './stack/backend';
import { getStackConfig, type StackConfig } from './stack/config';
import { dropDatabase } from './stack/database';
import { assertPrerequisites } from './stack/prerequisites';
import { runScript, runServices } from './stack/processes';
import { TEST_LOGINS } from './test-logins';

/** Every test signs up from the same IP address. */
const TEST_ENVIRONMENT = {
  RATE_LIMIT_PER_IP: '100000/minute',
  RATE_LIMIT_LOGIN_PER_EMAIL: '100000/minute',
  RATE_LIMIT_CODE_PER_EMAIL: '100000/minute',
};

/** The worker sends the e-mail, so a delivered code shows that Redis, the worker and the SMTP sink are up. */
async function waitForWorker(stack: StackConfig): Promise<void> {
  const { email } = TEST_LOGINS.retail;
  await sendCode({ client: createApiClient(stack.apiUrl), body: { email } });
  await readLatestCode(email, STARTUP_TIMEOUT_MS);
}

runScript(async () => {
  const stack = getStackConfig('e2e');
  const { api, smtp, readiness } = stack.ports;
  await assertPrerequisites(stack, [api, smtp, readiness]);
  await rm(stack.dataDirectory, { recursive: true, force: true });
  await dropDatabase(stack.databaseName);
  await prepareDatabase(stack);

  const services = buildBackendServices(stack, {
    apiHost: '127.0.0.1',
    reload: false,
    environment: TEST_ENVIRONMENT,
  });
  await runServices(services, async () => {
    await waitForApi(stack);
    await seedShops(stack);
    await waitForWorker(stack);
    createServer((_request, response) => response.end()).listen(readiness, '127.0.0.1');
    console.log(`The end-to-end backend is ready at ${stack.apiUrl}.`);
  });
});
