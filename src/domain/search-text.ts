/** Lowercases `text` in every script, which SQLite does for ASCII only, and collapses its whitespace. */
export function normalizeSearchText(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}
