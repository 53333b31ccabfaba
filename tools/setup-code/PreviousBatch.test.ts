import * as fc from 'fast-check';
import { verifySetupCode } from '../../src/setup-code';
import { issueTime } from '../../test/support/setupCodes';
import { PreviousBatch } from './PreviousBatch';
import { issueCards } from './issueCards';
import { createPreviousCode } from './previousCode';

const url = 'https://hooks.fleet.example/button';
const serial = 'BG12-A34567';
const otherRow = { label: 'Trailer', serial: 'BG12-A00001', url: 'https://trailers.example/' };

/** `cards` are the printed ones. `records` also has the dropped ones, as the directory does. */
function issueBatch(cellsOfRows, previous, options = {}) {
  const emptyRow = { label: '', serial: '', url, token: '' };
  const rows = cellsOfRows.map((cells, index) => ({
    ...emptyRow,
    ...cells,
    lineNumber: index + 2,
  }));
  const previousBatch = previous && new PreviousBatch(previous.records);
  const resolvedRows = previousBatch?.resolveRows(rows, options) ?? rows;
  const providerId = previous ? undefined : 'fleet';
  const cards = issueCards(resolvedRows, { providerId, ...options }, issueTime, previousBatch);
  const droppedCards = previousBatch?.findCardsWithoutRow(resolvedRows) ?? [];
  const records = [
    ...cards.map((card, index) => ({ ...card, filePath: `cards/card-000${index + 1}.json` })),
    ...droppedCards.map((card) => ({ ...card, isDropped: true })),
  ];
  return { cards, records };
}

/** Returns whether a button that holds `heldCard`, or no card, accepts `card`. */
function isAccepted(card, heldCard) {
  const binding = heldCard ? createPreviousCode(heldCard).binding : null;
  return verifySetupCode(card.text, issueTime, binding).isAccepted;
}

describe('a row gets the next version of its card', () => {
  test.each([
    [
      'the serial in another case',
      { label: 'Van', serial },
      { label: 'Truck', serial: 'bg12-a34567' },
    ],
    ['the label in another case', { label: 'Große Straße' }, { label: 'GROSSE STRASSE' }],
    ['the label with other spacing', { label: 'Van 1 north' }, { label: 'Van1 \u00a0north' }],
    ['the label in decomposed form', { label: 'Caf\u00e9' }, { label: 'Cafe\u0301' }],
    ['the label and an added serial', { label: 'Van' }, { label: 'Van', serial }],
    ['the label and a removed serial', { label: 'Van', serial }, { label: 'Van' }],
    ['a new label and the token', { label: 'Van', token: 'a' }, { label: 'Truck', token: 'a' }],
    [
      'a URL of its own, if the card has no label',
      { url: `${url}/1` },
      { label: 'Van', url: `${url}/1` },
    ],
  ])('if it has %s', (_, firstCells, nextCells) => {
    const first = issueBatch([{ token: 'first', ...firstCells }, otherRow]);

    const next = issueBatch([otherRow, { url: `${url}/next`, token: 'next', ...nextCells }], first);

    expect(isAccepted(next.cards[1], first.cards[0])).toBe(true);
  });

  test("by its serial, even if it has another card's label", () => {
    const first = issueBatch([{ label: 'Van', serial }, { label: 'Truck' }]);

    const next = issueBatch([{ label: 'Truck', serial }], first);

    expect(isAccepted(next.cards[0], first.cards[0])).toBe(true);
  });
});

describe.each([
  ['a new label', { label: 'Van' }, { label: 'Truck' }],
  [
    'the same label and a new serial',
    { label: 'Van', serial },
    { label: 'Van', serial: 'BG12-A99999' },
  ],
])('a row with %s', (_, firstCells, nextCells) => {
  const first = issueBatch([otherRow, { ...firstCells, token: 'first' }]);
  const { setupCode } = issueBatch([otherRow, { ...nextCells, token: 'next' }], first).cards[1];

  test('gets a first card of the same provider', () => {
    expect(setupCode).toMatchObject({ providerId: 'fleet', bindingVersion: 1 });
  });

  test('gets a key of its own', () => {
    const previousKeys = first.cards.map((card) => card.setupCode.secrets.signingKey);

    expect(previousKeys).not.toContain(setupCode.secrets.signingKey);
  });
});

describe('the batch is refused', () => {
  const spare = { label: 'Spare' };
  const labelError = 'line 2: several rows or previous cards have this label';
  const identityError =
    'line 2: no serial or label shows whether this row is for cards/card-0001.json';

  test.each([
    ['two rows have the label of one card', [spare], [spare, spare], labelError],
    ['two cards have the label of one row', [spare, spare], [spare], labelError],
    ['the cards have no label or serial', [{}, {}], [spare], identityError],
    [
      'a row has only a serial, and the cards only labels',
      [spare, { label: 'Van' }],
      [{ serial }],
      identityError,
    ],
    ['no row matches a card', [otherRow], [spare], 'no row matches a card in --previous'],
    [
      'a new row lacks the token that the others keep',
      [{ ...spare, token: 'a' }],
      [spare, { label: 'Van' }],
      'line 3: the token is empty',
    ],
    [
      'a row moves to another host without a token',
      [{ ...spare, token: 'a' }],
      [{ ...spare, url: otherRow.url }],
      'line 2: the previous token is for hooks.fleet.example',
    ],
  ])('if %s', (_, firstRows, nextRows, expectedMessage) => {
    const first = issueBatch(firstRows);

    expect(() => issueBatch(nextRows, first)).toThrow(expectedMessage);
  });

  test('if only some rows for a host have a token', () => {
    const van = { label: 'Van', token: 'b' };
    const first = issueBatch([{ ...spare, token: 'a' }, van]);

    expect(() => issueBatch([spare, van], first)).toThrow('line 2: the token is empty');
  });

  test('if the provider id differs', () => {
    expect(() => issueBatch([spare], issueBatch([spare]), { providerId: 'other' })).toThrow(
      '--provider-id is "other", but cards/card-0001.json has "fleet"',
    );
  });
});

describe('inheritance', () => {
  const van = { label: 'Van' };
  const truck = { label: 'Truck' };
  const options = { ttlSeconds: 30, header: { 'X-Key': 'first' } };

  test('a matched row and a new row both get the options of the first run', () => {
    const { cards } = issueBatch([van, truck], issueBatch([van], undefined, options));

    const card = { setupCode: { ttlSeconds: 30, secrets: { headers: options.header } } };
    expect(cards).toMatchObject([card, card]);
  });

  test('a returning row gets the options that changed while it was dropped', () => {
    const header = { 'X-Key': 'second' };
    const second = issueBatch([van], issueBatch([van, truck], undefined, options), { header });

    const { cards } = issueBatch([van, truck], second);

    expect(cards[1].setupCode.secrets.headers).toEqual(header);
  });

  test("a new row does not get another receiver's preset", () => {
    const slackRow = { label: 'Slack', url: 'https://hooks.slack.com/services/T0/B0/example' };

    const { cards } = issueBatch([slackRow, van], issueBatch([slackRow]));

    expect(cards[1].setupCode.bodyTemplate).toBeUndefined();
  });

  test('a row without a token keeps the previous one', () => {
    const { cards } = issueBatch([van], issueBatch([{ ...van, token: 'a' }]));

    expect(cards[0].setupCode.secrets.token).toBe('a');
  });

  test('omitting tok removes the previous token', () => {
    const { cards } = issueBatch([van], issueBatch([{ ...van, token: 'a' }]), { omit: ['tok'] });

    expect(cards[0].setupCode.secrets.token).toBeNull();
  });

  test('a row without a label keeps the previous one', () => {
    expect(issueBatch([{ serial }], issueBatch([{ ...van, serial }])).cards[0].label).toBe('Van');
  });

  test('a label that no longer fits removes the previous button name', () => {
    const { cards } = issueBatch(
      [{ serial, label: 'x'.repeat(41) }],
      issueBatch([{ ...van, serial }]),
    );

    expect(cards[0].setupCode.buttonName).toBeUndefined();
  });
});

test('every button accepts its card in each run, as rows move, drop out, return and gain serials', () => {
  const vans = fc.uniqueArray(fc.record({ number: fc.nat(6), hasSerial: fc.boolean() }), {
    selector: ({ number }) => number,
  });
  const property = fc.property(fc.array(vans, { minLength: 4, maxLength: 6 }), (runs) => {
    const heldCards = new Map();
    let batch;
    for (const [runIndex, runVans] of runs.entries()) {
      const rows = runVans.map(({ number, hasSerial }) => ({
        label: `Van ${number}`,
        serial: hasSerial ? `BG12-B0000${number}` : '',
        token: `token-${runIndex}-${number}`,
      }));

      batch = issueBatch([...rows, otherRow], batch);

      for (const [index, { number }] of runVans.entries()) {
        expect(isAccepted(batch.cards[index], heldCards.get(number))).toBe(true);
        heldCards.set(number, batch.cards[index]);
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
