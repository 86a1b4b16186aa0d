import path from 'node:path';

import { ROOT_DIRECTORY, SAMPLES_DIRECTORY } from './config';
import { type ProcessSpec, runProcess } from './processes';

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Skips the download of the standalone debugger, and the Bonjour and DHCP broadcasts.
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function buildExpoProcess(
  name: string,
  command: string,
  env: Record<string, string> = {},
): ProcessSpec {
  return {
    name,
    command: `node_modules/.bin/expo ${command}`,
    env: { ...EXPO_ENVIRONMENT, ...env },
  };
}

export function renderSamples(rrnSerial = ''): Promise<void> {
  return runProcess({
    name: 'samples',
    command: `server/.venv/bin/python -m samples ${path.relative(ROOT_DIRECTORY, SAMPLES_DIRECTORY)} ${rrnSerial}`,
    env: { PYTHONPATH: 'dev' },
  });
}
