import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import waitOn from 'wait-on';

import { getStackConfig } from './stack/config';

const POLL_INTERVAL_MS = 50;

/**
 * Waits for a message to `email` in the end-to-end SMTP sink and returns its one-time code.
 * Reading deletes the message, so the next call waits for a new one.
 */
export async function readLatestCode(email: string, timeoutMs = 30_000): Promise<string> {
  const fileName = `${encodeURIComponent(email.toLowerCase())}.txt`;
  const messagePath = path.join(getStackConfig('e2e').mailDirectory, fileName);
  await waitOn({ resources: [messagePath], interval: POLL_INTERVAL_MS, window: 0, timeout: timeoutMs });
  const message = await readFile(messagePath, 'utf8');
  await rm(messagePath);
  const code = /\b\d{6}\b/.exec(message)?.[0];
  if (!code) throw new Error(`The message to ${email} contains no six-digit code: ${message}`);
  return code;
}
