import * as Sentry from '@sentry/browser';
import { init } from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';

import { reportError, startCrashReporting } from './crash-reporting';

// The React Native SDK needs a device. The browser SDK that it is built on has the same event pipeline.
jest.mock('@sentry/react-native', () => ({ ...jest.requireActual('@sentry/browser'), init: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';
const SECRETS = {
  pin: 'pin-258013',
  amount: 'Nu 98,765.43',
  token: 'Bearer device-token',
  name: 'Karma Wangmo',
};
const SECRET_TEXT = Object.values(SECRETS).join(',');

let sentEnvelopes: string[];

beforeEach(() => {
  sentEnvelopes = [];
  Sentry.getCurrentScope().setClient(undefined);
  Sentry.getIsolationScope().clear();
  jest
    .mocked(init)
    .mockReset()
    .mockImplementation(({ dsn, beforeSend, maxBreadcrumbs }) => {
      Sentry.init({
        dsn,
        beforeSend,
        maxBreadcrumbs,
        defaultIntegrations: [Sentry.linkedErrorsIntegration(), Sentry.extraErrorDataIntegration()],
        transport: (options) =>
          Sentry.createTransport(options, async ({ body }) => {
            sentEnvelopes.push(String(body));
            return { statusCode: 200 };
          }),
      });
    });
});

async function sendReport(error: unknown): Promise<string> {
  reportError(error);
  await Sentry.flush();
  expect(sentEnvelopes).toHaveLength(1);
  return sentEnvelopes.join();
}

function findSecrets(envelope: string): string[] {
  return Object.values(SECRETS).filter((secret) => envelope.includes(secret));
}

test.each([undefined, ''])('Sentry is not started when the DSN is %j', (dsn) => {
  startCrashReporting(dsn);
  reportError(new Error('failure'));

  expect(init).not.toHaveBeenCalled();
});

test('a report keeps the type and the stack of the error', async () => {
  startCrashReporting(DSN);
  const error = new RangeError('failure');
  error.stack = 'RangeError: failure\n    at assertValidAmount (app:///index.android.bundle:1:4200)';

  const envelope = await sendReport(error);

  expect(JSON.parse(envelope.split('\n')[2] ?? '').exception.values).toMatchObject([
    {
      type: 'RangeError',
      stacktrace: { frames: [{ function: 'assertValidAmount', lineno: 1, colno: 4200 }] },
    },
  ]);
});

test.each([
  ['a message', new RangeError(`amount is invalid: ${SECRET_TEXT}`)],
  [
    'SQL parameters that resemble a frame',
    new Error(`Failed query\nparams: ${SECRET_TEXT}@file:///a.js:1:2`),
  ],
  ['a cause', new Error('save failed', { cause: new Error(SECRET_TEXT) })],
  ['a thrown string', SECRET_TEXT],
  ['a thrown object', SECRETS],
  [
    'the headers and body of a request',
    new AxiosError('Request failed', 'ERR_BAD_REQUEST', {
      headers: new AxiosHeaders({ Authorization: SECRETS.token }),
      data: JSON.stringify(SECRETS),
    }),
  ],
])('no PIN, amount, token or name leaves in %s', async (_source, error) => {
  startCrashReporting(DSN);

  expect(findSecrets(await sendReport(error))).toEqual([]);
});

test('nothing that an integration adds to an event leaves, native breadcrumbs included', async () => {
  startCrashReporting(DSN);
  Sentry.getClient()?.addEventProcessor((event) => ({
    ...event,
    breadcrumbs: [{ category: 'ui.click', message: SECRET_TEXT }],
    request: { data: SECRETS, headers: { Authorization: SECRETS.token } },
    contexts: { device: { name: SECRETS.name }, state: { state: { type: 'session', value: SECRETS } } },
    user: { username: SECRETS.name },
    tags: SECRETS,
    extra: SECRETS,
  }));

  expect(findSecrets(await sendReport(new Error('failure')))).toEqual([]);
});

test('no breadcrumb is recorded', () => {
  startCrashReporting(DSN);

  Sentry.addBreadcrumb({ category: 'xhr', data: SECRETS });

  expect(Sentry.getIsolationScope().getLastBreadcrumb()).toBeUndefined();
});

test('the native SDKs get no breadcrumbs and send no events of their own', () => {
  startCrashReporting(DSN);

  expect(jest.mocked(init).mock.lastCall).toMatchObject([
    {
      maxBreadcrumbs: 0,
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
    },
  ]);
});
