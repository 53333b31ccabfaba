import { formatDuration } from './format';

test.each([
  [5, '5 seconds'],
  [60, '1 minute'],
  [90, '90 seconds'],
  [86_400, '24 hours'],
])('a duration of %i s is "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
