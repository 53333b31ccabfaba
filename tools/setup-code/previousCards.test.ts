import { cpSync } from 'node:fs';
import { CommandFixture } from '../../test/support/CommandFixture';
import { readPreviousCards } from './previousCards';

const url = 'https://hooks.fleet.example/button';
const longLabel = 'A label that is too long to be a button name';

const fixture = new CommandFixture();
const originalBatch = new CommandFixture();
beforeAll(() => {
  originalBatch.setUp();
  originalBatch.runBatch(`label,serial,url\nVan,BG12-A34567,${url}\n${longLabel},,${url}`);
});
afterAll(() => originalBatch.tearDown());
beforeEach(() => {
  fixture.setUp();
  cpSync(originalBatch.directory, fixture.directory, { recursive: true });
});
afterEach(() => fixture.tearDown());

function readCards(directoryName = 'cards') {
  return readPreviousCards(fixture.getPath(directoryName), new Date());
}

test('each card has the label from the manifest', () => {
  expect(readCards()).toMatchObject([{ label: 'Van' }, { label: longLabel }]);
});

test('without a manifest, the label is the button name, if any', () => {
  fixture.deleteFiles('cards/manifest.csv');

  expect(readCards()).toMatchObject([{ label: 'Van' }, { label: '' }]);
});

test('a manifest may list only the number and label of some cards', () => {
  fixture.writeFile('cards/manifest.csv', 'Label;Card\r\nTrailer;2\r\n');

  expect(
    readCards()
      .map(({ label }) => label)
      .sort(),
  ).toEqual(['Trailer', 'Van']);
});

test('the cards in the subdirectory "dropped" are marked as dropped', () => {
  cpSync(originalBatch.getPath('cards'), fixture.getPath('cards/dropped'), { recursive: true });

  expect(readCards().filter(({ isDropped }) => isDropped)).toHaveLength(2);
});

test.each([
  [['card-0002.json', 'card-0002.png'], 'card-0002.json is missing'],
  [['card-0002.json', 'card-0002.png', 'manifest.csv'], 'card-0002.json is missing'],
  [['card-0001.json', 'card-0001.png', 'manifest.csv', 'cards.pdf'], 'card-0001.json is missing'],
])('a directory without %j is refused', (fileNames, expectedMessage) => {
  fixture.deleteFiles(...fileNames.map((fileName) => `cards/${fileName}`));

  expect(readCards).toThrow(expectedMessage);
});

test.each([
  ['card,version\n1,2', 'card-0001.json has another serial or an older version'],
  ['card,serial\n1,BG12-A00000', 'card-0001.json has another serial or an older version'],
  ['card,label\n1,Van\n1,Trailer', 'manifest.csv: two rows have the same card'],
  ['card,label\n,Van', 'manifest.csv: card is ""; expected the form card-0001'],
])('a directory with the manifest %j is refused', (manifest, expectedMessage) => {
  fixture.writeFile('cards/manifest.csv', manifest);

  expect(readCards).toThrow(expectedMessage);
});

test.each(['.', 'absent', 'rows.csv'])('the path %s, which is no batch, is refused', (name) => {
  expect(() => readCards(name)).toThrow("--previous takes a batch's output directory");
});
