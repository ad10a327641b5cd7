/** At up to 4 bytes a character, this stays within the 255 bytes of a file name. */
const MAX_CHARACTER_COUNT = 60;

/** Makes `title` safe as a file name without an extension: it holds employees' own text. */
export function toFileName(title: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim();
  return Array.from(safeTitle).slice(0, MAX_CHARACTER_COUNT).join('');
}
