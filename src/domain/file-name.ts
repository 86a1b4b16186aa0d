/** At four UTF-8 bytes a character, the name stays within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** Joins the letters and digits of `title` with hyphens, so that users' text cannot form a path. */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['document'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
