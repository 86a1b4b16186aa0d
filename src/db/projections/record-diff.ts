/** An edit removes the stored version of a record and adds the new one. */
export interface RecordDiff<Item> {
  removed: Item[];
  added: Item[];
}

/** Maps each record with the sign of its contribution to a sum: -1 when removed and 1 when added. */
export function mapSigned<Item, Result>(
  diff: RecordDiff<Item>,
  map: (record: Item, sign: number) => Result,
): Result[] {
  return [...diff.removed.map((record) => map(record, -1)), ...diff.added.map((record) => map(record, 1))];
}
