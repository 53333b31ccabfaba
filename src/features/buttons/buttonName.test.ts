import { getDefaultButtonName, getUniqueButtonName, parseButtonName } from './buttonName';

describe.each(['a', 'e\u0301', '🚚', '❤️', '🇸🇪', '👍🏽', '👩🏻‍❤️‍💋‍👨🏿'])('the character %s', (character) => {
  test('is accepted 40 times', () => {
    expect(parseButtonName(character.repeat(40), [])).toEqual({ name: character.repeat(40) });
  });

  test('is refused 41 times', () => {
    expect(parseButtonName(character.repeat(41), [])).toEqual({
      error: 'Use at most 40 characters.',
    });
  });
});

test.each([
  '',
  '   ',
  '\n\t',
  '\u00a0',
  '\u200b',
  '\ufffc',
  '\u3164',
  '\u2800',
  '\u00ad',
  '\ufe0f',
  '\u202e',
  '\u0085',
  '\u{e0020}',
])('the blank name %j is refused', (text) => {
  expect(parseButtonName(text, [])).toEqual({ error: 'Enter a name.' });
});

test('whitespace is trimmed and collapsed', () => {
  expect(parseButtonName('  Blue \n van ', [])).toEqual({ name: 'Blue van' });
});

test.each(['Café', 'CAFÉ', ' Café ', 'Ca\u200bfé', 'Cafe\u0301'])(
  'the name %j is refused beside "Café"',
  (text) => {
    expect(parseButtonName(text, ['Van', 'Café'])).toEqual({
      error: 'Another button has this name.',
    });
  },
);

test('one character with 10,000 combining marks is refused', () => {
  expect(parseButtonName(`a${'\u0301'.repeat(10_000)}`, []).error).toBeDefined();
});

test('replacement characters are removed', () => {
  expect(parseButtonName('\ufffdVan\ufffc', [])).toEqual({ name: 'Van' });
});

test.each([
  [[], 'Button 1'],
  [['Van'], 'Button 2'],
  [['button 2'], 'Button 3'],
])('the default name beside %j is "%s"', (otherNames, expectedName) => {
  expect(getDefaultButtonName(otherNames)).toBe(expectedName);
});

test.each([
  ['Van', ['Gate'], 'Van'],
  ['Van', ['van'], 'Van (2)'],
  ['Van', ['Van', 'Van (2)'], 'Van (3)'],
  ['🚚'.repeat(40), ['🚚'.repeat(40)], `${'🚚'.repeat(36)} (2)`],
])('the unique name for %s beside %j is "%s"', (name, otherNames, expectedName) => {
  expect(getUniqueButtonName(name, otherNames)).toBe(expectedName);
});
