import { verifySetupCode } from '../../src/setup-code';
import { CommandFixture } from '../../test/support/CommandFixture';

const url = 'https://hooks.fleet.example/button';
const fixture = new CommandFixture();

describe('a batch of two rows', () => {
  const csv = `label,serial,url,token,notes\n../../van,BG12-A34567,${url},0012\nמשאית,,https://b.example`;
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
      'manifest.csv',
    ]);
  });

  test('signs the cells and the options into a code that the app accepts', () => {
    const { setupCode } = verifySetupCode(
      fixture.readFile('cards/card-0001.json'),
      new Date(),
      null,
    );

    expect(setupCode).toMatchObject({
      providerId: 'fleet.example',
      targetSerial: 'BG12-A34567',
      buttonName: '../../van',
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

  test('lists each card in the manifest, without secrets', () => {
    expect(fixture.readFile('cards/manifest.csv')).toBe(`\ufeffcard,label,serial,host,version
card-0001,'../../van,BG12-A34567,hooks.fleet.example,1
card-0002,משאית,,b.example,1
`);
  });

  test('shows progress', () => {
    expect(result.stderr).toContain('Rendered 2 of 2 cards');
  });

  test('warns of an ignored column', () => {
    expect(result.stderr).toContain('warning: the column "notes" is ignored');
  });

  test('warns of a label that is not printed', () => {
    expect(result.stderr).toContain('warning: line 3: the label is left off the card');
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
    const result = fixture.runBatch(`url,token\nftp://a.example\n${url}\n\n,abc\n${url},é`);

    expect(result).toMatchObject({
      status: 1,
      stderr: `error: invalid rows; nothing was written
line 2: url must start with https://
line 3: the token is empty, but other rows for hooks.fleet.example have one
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

describe('the command line', () => {
  beforeEach(() => {
    fixture.setUp();
    fixture.writeFile('rows.csv', `url\n${url}`);
  });
  afterEach(() => fixture.tearDown());

  test('may have the file after --accept-redirect', () => {
    const options = ['--provider-id', 'fleet', '--output-directory', 'cards'];

    fixture.runCommandOrThrow(['batch', '--accept-redirect', 'rows.csv', ...options]);

    expect(fixture.readJson('cards/card-0001.json').accept_redirect).toBe(true);
  });

  test('needs --provider-id or --previous', () => {
    const { stderr } = fixture.runCommand(['batch', 'rows.csv', '--output-directory', 'cards']);

    expect(stderr).toBe('error: pass --provider-id <id> or --previous <directory>\n');
  });
});

describe('--previous', () => {
  const csv = `label,url\nVan 1,${url}\nVan 2,${url}`;
  beforeEach(() => {
    fixture.setUp();
    fixture.runBatch(csv);
  });
  afterEach(() => fixture.tearDown());

  test('prints the counts of reissued, new and dropped cards', () => {
    const { stdout } = fixture.runReissue(`label,url\nVan 1,${url}\nVan 3,${url}\nVan 4,${url}`);

    expect(stdout).toContain('Reissued: 1. New: 2. Dropped: 1.');
  });

  test('warns of a new row that may be a renamed one', () => {
    const { stderr } = fixture.runReissue(csv.replace('Van 2', 'Truck 2'));

    expect(stderr).toContain('warning: line 3: a new row gets a first card');
  });

  test('keeps the code of a dropped row, and renders no card for it', () => {
    fixture.runReissue(`label,url\nVan 2,${url}`);

    expect(fixture.listFiles('cards-2/dropped')).toEqual([
      '.gitignore',
      'card-0001.json',
      'manifest.csv',
    ]);
  });

  test('warns if a later batch is beside it', () => {
    fixture.runReissue(csv, 'cards-2');

    const { stderr } = fixture.runReissue(csv, 'cards-3');

    expect(stderr).toContain('warning: cards-2 has later versions than cards');
  });

  test('must differ from the output directory', () => {
    const { stderr } = fixture.runReissue(csv, './cards/');

    expect(stderr).toContain('error: --output-directory must differ from --previous');
  });
});
