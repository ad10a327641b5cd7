export type TextSegment = { text: string; isHighlighted: boolean };

/** Splits `text` at each of `highlights`, which are looked for in order. */
export function splitHighlights(
  text: string,
  highlights: string[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const highlight of highlights) {
    const start = text.indexOf(highlight, position);
    if (start !== -1) {
      segments.push({
        text: text.slice(position, start),
        isHighlighted: false,
      });
      segments.push({ text: highlight, isHighlighted: true });
      position = start + highlight.length;
    }
  }
  return [...segments, { text: text.slice(position), isHighlighted: false }];
}
