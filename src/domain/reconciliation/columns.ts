import { mapValues } from 'es-toolkit';

import type { StatementColumns } from '@/api/generated';

export type ColumnRole = keyof StatementColumns;

export const COLUMN_ROLES: ColumnRole[] = [
  'date',
  'description',
  'reference',
  'credit',
  'debit',
  'amount',
  'direction',
];

/** Money in is read from a `credit` column or from an `amount` column, never from both. */
const EXCLUDED_ROLES: Partial<Record<ColumnRole, ColumnRole>> = { credit: 'amount', amount: 'credit' };

export function findColumnRole(columns: StatementColumns, index: number): ColumnRole | null {
  return COLUMN_ROLES.find((role) => columns[role] === index) ?? null;
}

/** A null `role` leaves the column unused. */
export function assignColumn(
  columns: StatementColumns,
  index: number,
  role: ColumnRole | null,
): StatementColumns {
  const otherColumns = mapValues(columns, (otherIndex, otherRole) =>
    otherIndex === index || EXCLUDED_ROLES[otherRole] === role ? null : otherIndex,
  );
  return role === null ? otherColumns : { ...otherColumns, [role]: index };
}

export function hasRequiredColumns({ date, credit, amount }: StatementColumns): boolean {
  return typeof date === 'number' && typeof (credit ?? amount) === 'number';
}
