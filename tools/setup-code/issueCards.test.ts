import { issueTime } from '../../test/support/setupCodes';
import { issueCards } from './issueCards';
import { parseSpreadsheet } from './spreadsheet';

const url = 'https://hooks.fleet.example/button';

function issueCodes(csv) {
  const { rows } = parseSpreadsheet(Buffer.from(csv));
  return issueCards(rows, { providerId: 'fleet' }, issueTime).map(({ setupCode }) => setupCode);
}

test('a label of 40 characters becomes the button name', () => {
  const label = '🚚'.repeat(40);

  expect(issueCodes(`label,url\n${label},${url}`)[0].buttonName).toBe(label);
});

test.each([
  ['button_name', 'x'.repeat(41), 'a'],
  ['the QR symbol', '倉'.repeat(40), 'a'.repeat(2650)],
])('a label that is too long for %s gives a code without a button name', (_, label, token) => {
  expect(issueCodes(`label,url,token\n${label},${url},${token}`)[0].buttonName).toBeUndefined();
});

test('a repeated serial is an error on each line, in either case', () => {
  expect(() => issueCodes(`serial,url\nBG12-A34567,${url}\nbg12-a34567,${url}`)).toThrow(
    'line 2: the serial is also on line 3\nline 3: the serial is also on line 2',
  );
});

test('the serial "any" may repeat', () => {
  expect(issueCodes(`serial,url\nany,${url}\nAny,${url}`)).toHaveLength(2);
});

test('an empty token is an error if another row for the host has one', () => {
  expect(() => issueCodes(`url,token\n${url},a\nhttps://HOOKS.fleet.example/other,`)).toThrow(
    'line 3: the token is empty, but other rows for hooks.fleet.example have one',
  );
});

test('an empty token is allowed if only rows for other hosts have one', () => {
  expect(issueCodes(`url,token\n${url},a\nhttps://b.example/,`)).toHaveLength(2);
});
