import { en } from './en';
import { zhHant } from './zhHant';

/** Returns each message's placeholder names by its key path. */
function getPlaceholders(messages) {
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [
      key,
      typeof value === 'string'
        ? [...new Set(value.match(/{{(?!count}})\w+/g))].sort()
        : getPlaceholders(value),
    ]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholders(zhHant)).toEqual(getPlaceholders(en));
});
