import fc from 'fast-check';
import { splitHighlights } from './splitHighlights';

test('marks each highlight once, in order', () => {
  const segments = splitHighlights('pending, then pending: “pending”', [
    'pending',
    'pending',
  ]);

  expect(
    segments
      .map(({ text, isHighlighted }) => (isHighlighted ? `*${text}*` : text))
      .join(''),
  ).toBe('*pending*, then *pending*: “pending”');
});

test('keeps the whole text for any highlights', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.array(fc.string({ maxLength: 2 })),
      (text, highlights) => {
        const segments = splitHighlights(text, highlights);

        expect(segments.map(segment => segment.text).join('')).toBe(text);
      },
    ),
    { seed: 1 },
  );
});
