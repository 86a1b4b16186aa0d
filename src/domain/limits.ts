/** Maximum text lengths that the server accepts, in characters. */
export const MAX_LENGTH = { name: 80, unit: 20, reference: 64, note: 500 } as const;

export const MIN_PASSWORD_LENGTH = 8;

export const RETENTION_MONTH_COUNT = 24;
