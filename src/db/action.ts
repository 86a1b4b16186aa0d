import type { WriteContext } from './context';
import { refreshProjections } from './projections';
import { evaluateAffectedReceipts } from './repositories/receipt-evaluation';

export type ActionOrigin = Omit<WriteContext, 'actionId' | 'savedRecords'>;

/** Runs one user action in one SQLite transaction: all of its records are saved and queued, or none is. */
export function runAction<Result>(origin: ActionOrigin, write: (context: WriteContext) => Result): Result {
  return origin.database.transaction(() => {
    const context: WriteContext = { ...origin, actionId: origin.createId(), savedRecords: [] };
    const result = write(context);
    evaluateAffectedReceipts(context);
    refreshProjections(context.database);
    return result;
  });
}
