import { formatDuration, formatTime } from './format';

test.each([
  ['en-US', 'America/New_York', /^Mar 1, 9:05:09\sAM$/],
  ['de-DE', 'Europe/Berlin', /^1\. März, 15:05:09$/],
])('a phone set to %s in %s shows a time as %s', (phoneLocale, timeZone, expectedText) => {
  jest.spyOn(Date.prototype, 'toLocaleString').mockImplementationOnce(function (
    locale = phoneLocale,
    options,
  ) {
    return new Intl.DateTimeFormat(locale, { timeZone, ...options }).format(this);
  });

  expect(formatTime('2027-03-01T14:05:09.000Z')).toMatch(expectedText);
});

test.each([
  [5, '5 seconds'],
  [60, '1 minute'],
  [90, '90 seconds'],
  [86_400, '24 hours'],
])('a duration of %i s is "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
