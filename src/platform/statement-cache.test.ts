import { range } from 'es-toolkit';

import { createStatementCache } from './statement-cache';

test('a repeated statement is compiled once', () => {
  const prepareStatement = jest.fn((sql: string) => ({ sql }));
  const cache = createStatementCache(prepareStatement, jest.fn());

  cache.getStatement('select 1');
  cache.getStatement('select 1');

  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

test('a full cache finalizes its statements before it takes another', () => {
  const finalizeStatement = jest.fn();
  const cache = createStatementCache((sql) => ({ sql }), finalizeStatement);

  for (const index of range(257)) cache.getStatement(`select ${index}`);

  expect(finalizeStatement).toHaveBeenCalledTimes(256);
});
