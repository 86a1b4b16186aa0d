import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { noop } from 'es-toolkit';

import { ROOT_DIRECTORY } from './config';

export type ProcessSpec = Exclude<ConcurrentlyCommandInput, string> & { name: string };

/** Runs a process to completion and rejects if it fails. */
export async function runProcess(spec: ProcessSpec): Promise<void> {
  await concurrently([spec], { cwd: ROOT_DIRECTORY, raw: true }).result.catch(() => {
    throw new Error(`Process "${spec.name}" failed; its output is above.`);
  });
}

/** Starts `services`, calls `initialize`, and stops them all on a signal, an exit or a failed `initialize`. */
export async function runServices(services: ProcessSpec[], initialize: () => Promise<void>): Promise<void> {
  const { commands, result } = concurrently(
    // With exec no shell remains, so a command closes only when the service itself has exited.
    services.map((service) => ({ ...service, command: `exec ${service.command}` })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
  );
  const exited = result.catch(() => {
    throw new Error('The services have stopped; their exit codes are above.');
  });
  try {
    await Promise.race([exited, initialize().then(() => exited)]);
  } catch (error) {
    commands.forEach((command) => command.kill('SIGTERM'));
    await exited.catch(noop);
    throw error;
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
