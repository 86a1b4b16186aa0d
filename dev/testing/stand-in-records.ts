import { sortBy } from 'es-toolkit';

import type { Changes } from '@/api/generated';

type PulledRecords = { [E in keyof Changes]: Changes[E][number] };
type PulledEntity = keyof PulledRecords;
type RecordLists = { [E in PulledEntity]: PulledRecords[E][] };

interface RecordRow<E extends PulledEntity = PulledEntity> {
  entity: E;
  record: PulledRecords[E];
  revision: number;
}

function groupRows<E extends PulledEntity>(rows: RecordRow<E>[]): RecordLists {
  const changes: RecordLists = {
    business: [],
    settings: [],
    staffMember: [],
    device: [],
    customer: [],
    transaction: [],
    receipt: [],
    payable: [],
    catalogItem: [],
    cashMovement: [],
    bankConfirmation: [],
    reviewItem: [],
    auditEntry: [],
    retentionBatch: [],
  };
  for (const { entity, record } of rows) changes[entity].push(record);
  return changes;
}

/** The stand-in server's database: the latest version of each record, with its revision. */
export class StandInRecords {
  constructor(
    private readonly rows = new Map<string, RecordRow>(),
    private lastRevision = 0,
  ) {}

  save<E extends PulledEntity>(entity: E, ...records: PulledRecords[E][]): void {
    for (const record of records) {
      this.lastRevision += 1;
      this.rows.set(`${entity}:${record.id}`, { entity, record, revision: this.lastRevision });
    }
  }

  find(entity: PulledEntity, id: string): PulledRecords[PulledEntity] | undefined {
    return this.rows.get(`${entity}:${id}`)?.record;
  }

  list<E extends PulledEntity>(entity: E): PulledRecords[E][] {
    return groupRows([...this.rows.values()])[entity];
  }

  update<E extends PulledEntity>(entity: E, id: string | null, changes: Partial<PulledRecords[E]>): void {
    const stored = this.list(entity).find((record) => record.id === id);
    if (!stored) throw new Error(`no ${entity} record has id ${id}`);
    this.save(entity, { ...stored, ...changes });
  }

  applyRetentionBatch(batch: PulledRecords['retentionBatch']): void {
    for (const [entity, ids] of Object.entries(batch.deletedIds))
      for (const id of ids) this.rows.delete(`${entity}:${id}`);
    this.save('retentionBatch', batch);
  }

  readPage(
    sinceRevision: number,
    pageSize: number,
  ): { changes: Changes; revision: number; remainingCount: number } {
    const changedRows = [...this.rows.values()].filter(({ revision }) => revision > sinceRevision);
    const rows = sortBy(changedRows, ['revision']).slice(0, pageSize);
    const revision = rows.at(-1)?.revision ?? sinceRevision;
    return { changes: groupRows(rows), revision, remainingCount: changedRows.length - rows.length };
  }

  createBackup(): StandInRecords {
    return new StandInRecords(new Map(this.rows), this.lastRevision);
  }
}
