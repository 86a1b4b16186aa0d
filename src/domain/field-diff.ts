import { isEqual } from 'es-toolkit';

/** Returns the names, previous values and new values of the `changes` that differ from `record`. */
export function diffFields<Fields extends object>(
  record: Fields,
  changes: Partial<NoInfer<Fields>>,
): { fields: string[]; before: Partial<Fields>; after: Partial<Fields> } {
  const before: Partial<Fields> = {};
  const after: Partial<Fields> = {};
  for (const field in record) {
    if (changes[field] === undefined || isEqual(changes[field], record[field])) continue;
    before[field] = record[field];
    after[field] = changes[field];
  }
  return { fields: Object.keys(after), before, after };
}
