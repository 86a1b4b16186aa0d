import type { Actor } from '@/domain/permissions';

import type { Database } from './database';
import type { OutboxPayload } from './schema';

/** The first parameter of every repository function that reads. */
export interface ReadContext {
  database: Database;
  actor: Actor;
  /** Epoch milliseconds, corrected by the last known server offset. */
  now: number;
}

/** The first parameter of every repository function that writes. Only `runAction` creates one. */
export interface WriteContext extends ReadContext {
  deviceId: string;
  createId(): string;
  /** The owner who approved this action after it raised a `CreditLimitError`. */
  limitApprovedBy: string | null;
  actionId: string;
  /** What this action has saved so far, in order. */
  savedRecords: OutboxPayload[];
}
