import { once } from 'node:events';
import { PassThrough } from 'node:stream';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { noop } from 'es-toolkit';

import { ROOT_DIRECTORY } from './config';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

export type ProcessSpec = Exclude<ConcurrentlyCommandInput, string> & { name: string };

/** Runs a process to completion and rejects if it fails. */
export async function runProcess(spec: ProcessSpec): Promise<void> {
  await concurrently([spec], { cwd: ROOT_DIRECTORY, raw: true }).result.catch(() => {
    throw new Error(`Process "${spec.name}" failed; its output is above.`);
  });
}

/** Starts `services`, calls `initialize`, and stops them all on a signal, an exit or a failed `initialize`. */
export async function runServices(services: ProcessSpec[], initialize: () => Promise<void>): Promise<void> {
  const outputStream = new PassThrough();
  outputStream.pipe(process.stdout);
  const { commands, result } = concurrently(
    // With exec no shell remains, so a command closes only when the service itself has exited.
    services.map((service) => ({ ...service, command: `exec ${service.command}` })),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
      padPrefix: true,
      outputStream,
    },
  );
  const exited = result.catch(noop);
  const unexpectedExit = exited.then(() => {
    throw new Error('A service has exited; its output is above.');
  });
  // A signal reaches each service from the terminal and again from concurrently, which makes them log errors.
  const stopRequests = STOP_SIGNALS.map((signal) =>
    once(process, signal).then(() => outputStream.unpipe().resume()),
  );
  try {
    await Promise.race([...stopRequests, unexpectedExit, initialize().then(() => unexpectedExit)]);
  } finally {
    commands.forEach((command) => command.kill('SIGTERM'));
    await exited;
  }
}

/** Runs a script's `main`, prints a failure as one line, and exits. */
export function runScript(main: () => Promise<void>): void {
  main().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
