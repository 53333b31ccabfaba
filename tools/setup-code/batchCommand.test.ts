import { verifySetupCode } from '../../src/setup-code';
import { CommandFixture } from '../../test/support/CommandFixture';

const url = 'https://hooks.fleet.example/button';
const fixture = new CommandFixture();

describe('a batch of two rows', () => {
  const csv = `label,serial,url,token,notes\n../../van,BG12-A34567,${url},0012\n倉庫 🚚,7,${url}`;
  let result;
  beforeAll(() => {
    fixture.setUp();
    result = fixture.runBatch(csv, ['--ttl-seconds', '30']);
  });
  afterAll(() => fixture.tearDown());

  test('names its files by card number, never by label', () => {
    expect(fixture.listFiles('cards')).toEqual([
      '.gitignore',
      'card-0001.json',
      'card-0001.png',
      'card-0002.json',
      'card-0002.png',
      'cards.pdf',
    ]);
  });

  test('signs the cells and the options into a code that the app accepts', () => {
    const verdict = verifySetupCode(fixture.readFile('cards/card-0001.json'), new Date(), null);

    expect(verdict.setupCode).toMatchObject({
      providerId: 'fleet.example',
      targetSerial: 'BG12-A34567',
      ttlSeconds: 30,
      secrets: { url, token: '0012' },
    });
  });

  test('gives each row its own key', () => {
    const firstKey = fixture.readJson('cards/card-0001.json').k;

    expect(fixture.readJson('cards/card-0002.json').k).not.toBe(firstKey);
  });

  test('leaves tok out for an empty cell', () => {
    expect(fixture.readJson('cards/card-0002.json')).not.toHaveProperty('tok');
  });

  test('shows progress', () => {
    expect(result.stderr).toContain('Rendered 2 of 2 cards');
  });

  test('warns of an ignored column', () => {
    expect(result.stderr).toContain('warning: the column "notes" is ignored');
  });

  test('warns of an implausible cell', () => {
    expect(result.stderr).toContain('warning: line 3: the serial does not have the form');
  });

  test('is not overwritten by a second run', () => {
    expect(fixture.runBatch(csv)).toMatchObject({
      status: 1,
      stderr: 'error: cards/cards.pdf already exists; output is never overwritten\n',
    });
  });
});

describe('bad input', () => {
  beforeEach(() => fixture.setUp());
  afterEach(() => fixture.tearDown());

  test('is reported for every bad row, by line', () => {
    const result = fixture.runBatch(`url,token\nhttp://a.example\n${url}\n\n,abc\n${url},é`);

    expect(result).toMatchObject({
      status: 1,
      stderr: `error: invalid rows; nothing was written
line 2: url must start with https://
line 5: the url cell is empty
line 6: tok must be a string of printable ASCII
`,
    });
  });

  test('in one row prevents every file', () => {
    fixture.runBatch(`url\n${url}\nhttp://a.example`);

    expect(fixture.listFiles()).toEqual(['rows.csv']);
  });

  test('in an option is reported once', () => {
    const { stderr } = fixture.runBatch(`url\n${url}\n${url}`, ['--ttl-seconds', '1']);

    expect(stderr).toBe('error: ttl_seconds must be an integer from 5 to 86400\n');
  });
});
