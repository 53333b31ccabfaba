import * as fc from 'fast-check';
import { createStore } from 'tinybase/store';
import { getDefaultButtonName, parseButtonName } from './buttonName';

describe.each(['a', 'e\u0301', '🚚', '❤️', '🇸🇪', '👍🏽', '👩🏻‍❤️‍💋‍👨🏿'])('the character %s', (character) => {
  test('is accepted 40 times', () => {
    expect(parseButtonName(character.repeat(40))).toEqual({ name: character.repeat(40) });
  });

  test('is refused 41 times', () => {
    expect(parseButtonName(character.repeat(41))).toEqual({ error: 'Use at most 40 characters.' });
  });
});

test.each(['', '   ', '\n\t', '\u00a0', '\u200b', '\ufffc'])(
  'the blank name %j is refused',
  (text) => {
    expect(parseButtonName(text)).toEqual({ error: 'Enter a name.' });
  },
);

test('whitespace is trimmed and collapsed', () => {
  expect(parseButtonName('  Blue \n van ')).toEqual({ name: 'Blue van' });
});

test('one character with 10,000 combining marks is refused', () => {
  expect(parseButtonName(`a${'\u0301'.repeat(10_000)}`).error).toBeDefined();
});

test('every accepted name can be stored in a TinyBase cell', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('\ufffc', '\ufffd', ' '),
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      const { name } = parseButtonName(text);
      fc.pre(name !== undefined);

      expect(
        createStore().setCell('buttons', 'van', 'name', name).getCell('buttons', 'van', 'name'),
      ).toBe(name);
    }),
    { seed: 1 },
  );
});

test.each([
  [[], 'Button 1'],
  [['Van'], 'Button 2'],
  [['Button 2'], 'Button 3'],
])('the default name beside %j is "%s"', (existingNames, expectedName) => {
  expect(getDefaultButtonName(existingNames)).toBe(expectedName);
});
