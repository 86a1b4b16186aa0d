interface RecordVersion {
  updatedAt: number;
  voided?: boolean;
  cancelled?: boolean;
}

function isFinal({ voided = false, cancelled = false }: RecordVersion): boolean {
  return voided || cancelled;
}

/** The server's rule: a void or cancellation wins over any edit and is final; otherwise the later version wins. */
export function canReplaceVersion(stored: RecordVersion, candidate: RecordVersion): boolean {
  return !isFinal(stored) && (isFinal(candidate) || candidate.updatedAt > stored.updatedAt);
}
