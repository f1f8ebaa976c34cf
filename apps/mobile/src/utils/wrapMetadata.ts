/** About the number of characters that fit beside a row's rank, artwork and metric. */
const MAX_LINE_LENGTH = 24;

/** Breaks a long line from joinMetadata at its first separator, so that no phrase is split. */
export function wrapMetadata(line: string): string {
  return line.length > MAX_LINE_LENGTH ? line.replace(' · ', '\n') : line;
}
