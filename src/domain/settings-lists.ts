export type SettingsListName = 'payeeAccountEndings' | 'payeeNames' | 'saleCategories' | 'expenseCategories';

/** The server's limit for each list. */
export const MAX_LIST_LENGTH = 200;

/** Every sale and expense needs a category, so those lists are never empty. */
export const MIN_LIST_LENGTHS: Record<SettingsListName, number> = {
  payeeAccountEndings: 0,
  payeeNames: 0,
  saleCategories: 1,
  expenseCategories: 1,
};

/** A null `previousValue` adds an item, and a null `nextValue` removes one. */
export interface ListChange {
  listName: SettingsListName;
  previousValue: string | null;
  nextValue: string | null;
}

/** Ignores letter case. */
export function includesName(names: string[], name: string): boolean {
  return names.some((other) => other.toLowerCase() === name.toLowerCase());
}

/** A renamed item keeps its index. If another device removed it meanwhile, the new value is appended. */
export function applyListChange(
  values: string[],
  { listName, previousValue, nextValue }: ListChange,
): string[] {
  const result = values.filter((value) => value !== previousValue);
  if (nextValue !== null && !includesName(result, nextValue)) {
    const previousIndex = values.findIndex((value) => value === previousValue);
    result.splice(previousIndex === -1 ? result.length : previousIndex, 0, nextValue);
  }
  const minLength = MIN_LIST_LENGTHS[listName];
  if (result.length < minLength || result.length > MAX_LIST_LENGTH)
    throw new RangeError(
      `${listName} must have ${minLength} to ${MAX_LIST_LENGTH} items, got ${result.length}`,
    );
  return result;
}
