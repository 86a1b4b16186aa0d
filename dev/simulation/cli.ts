/** Usage, while `npm run e2e:backend` runs: npm run simulate -- [--count 20] [--first-seed 1] */
import { parseArgs } from 'node:util';

import { limitAsync, range, sum } from 'es-toolkit';
import { number } from 'yup';

import { getStackConfig } from '../stack/config';
import { runScript } from '../stack/processes';
import { runSimulation } from './run-simulation';

const CONCURRENT_SEED_COUNT = 3;
const PROGRESS_INTERVAL = 50;

function parsePositiveInteger(name: string, text: string): number {
  return number().integer().positive().required().label(name).validateSync(text);
}

runScript(async () => {
  const { values } = parseArgs({
    options: { count: { type: 'string', default: '20' }, 'first-seed': { type: 'string', default: '1' } },
  });
  const count = parsePositiveInteger('--count', values.count);
  const firstSeed = parsePositiveInteger('--first-seed', values['first-seed']);
  const stack = getStackConfig('e2e');
  const failedSeeds: number[] = [];

  async function runSeed(seed: number): Promise<number> {
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Running seed ${seed}`);
    return runSimulation(stack, seed).catch((error: unknown) => {
      console.error(`Seed ${seed} failed:`, error instanceof Error ? error.stack : error);
      failedSeeds.push(seed);
      return 0;
    });
  }

  const recordCounts = await Promise.all(
    range(firstSeed, firstSeed + count).map(limitAsync(runSeed, CONCURRENT_SEED_COUNT)),
  );
  if (failedSeeds.length > 0)
    throw new Error(`${failedSeeds.length} of ${count} seeds failed: ${failedSeeds.join(', ')}`);
  console.log(`${count} seeds ended with identical books, after ${sum(recordCounts)} saved record versions.`);
});
