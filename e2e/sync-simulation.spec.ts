import '@dev/register-sql-imports';

import { runSimulation } from '@dev/simulation/run-simulation';
import { getStackConfig } from '@dev/stack/config';

import { expect, test } from './support/fixtures';

// Seed 5 includes a server restore.
for (const seed of [3, 4, 5]) {
  test(`three devices end with the server's books after random faults, with seed ${seed}`, async () => {
    expect(await runSimulation(getStackConfig('e2e'), seed)).toBeGreaterThan(0);
  });
}
