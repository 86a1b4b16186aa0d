/** State that belongs to this device and is never synced. */
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RejectionCode } from '@/api/generated';
import type { RecordByEntity, WritableEntity } from '@/domain/records';

export type Appearance = 'system' | 'light' | 'dark';
export type OutboxPayload = { [E in WritableEntity]: { entity: E; data: RecordByEntity[E] } }[WritableEntity];

/** Has passed once either clock reaches its value; see `sync/clock.ts`. */
export interface Deadline {
  trustedTime: number;
  uptimeMs: number;
}

/** One row. */
export const deviceState = sqliteTable('device_state', {
  id: integer().primaryKey(),
  /** Null while the device is signed out. */
  deviceId: text(),
  isRestoring: integer({ mode: 'boolean' }).notNull().default(false),
  isRevoked: integer({ mode: 'boolean' }).notNull().default(false),
  /** True from a `cursor_invalid` answer until the records that the server lacks are in the outbox. */
  isResyncing: integer({ mode: 'boolean' }).notNull().default(false),
  pullCursor: text(),
  lastSyncAt: integer(),
  clockOffsetMs: integer().notNull().default(0),
  trustedTime: integer().notNull().default(0),
  /** How long the app has run, over all of its starts. */
  uptimeMs: integer().notNull().default(0),
  lastBillSequence: integer().notNull().default(0),
  isChecklistDismissed: integer({ mode: 'boolean' }).notNull().default(false),
  appearance: text().$type<Appearance>().notNull().default('system'),
});

/** A record is pending while it has an entry here, and in conflict once that entry has a `rejectionCode`. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    actionId: text().notNull(),
    actorId: text().notNull(),
    recordId: text().notNull(),
    rejectionCode: text().$type<RejectionCode>(),
    payload: text({ mode: 'json' }).$type<OutboxPayload>().notNull(),
  },
  (table) => [index('outbox_by_record').on(table.recordId)],
);

/** Receipt photos that have yet to be uploaded and read. */
export const imageUploads = sqliteTable('image_uploads', {
  imageId: text().primaryKey(),
  receiptId: text().notNull(),
  actionId: text().notNull(),
  /** The next step; `refused` has none until a member retries. */
  stage: text().$type<'upload' | 'extraction' | 'refused'>().notNull().default('upload'),
  failureCount: integer().notNull().default(0),
});

/** During a resync, the local records whose version the server has not sent back. */
export const unconfirmedRecords = sqliteTable(
  'unconfirmed_records',
  { entity: text().notNull(), recordId: text().notNull() },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

export const pinAttempts = sqliteTable('pin_attempts', {
  memberId: text().primaryKey(),
  pinVersion: integer().notNull(),
  failedAttempts: integer().notNull(),
  lockedUntil: text({ mode: 'json' }).$type<Deadline>(),
});
