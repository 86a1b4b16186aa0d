import '@dev/register-sql-imports';

import { runSimulation } from '@dev/simulation/run-simulation';

import { apiUrl, expect, test } from './support/fixtures';

for (const seed of [1, 2, 3, 4, 5]) {
  test(`three devices end with the server's books after random faults, with seed ${seed}`, async () => {
    expect(await runSimulation(apiUrl, seed)).toBeGreaterThan(0);
  });
}
