import { mkdirSync } from 'node:fs';
import { CommandFixture } from '../support/CommandFixture';
import { runProgram } from './programs';

const url = 'https://hooks.fleet.example/button';

const fixture = new CommandFixture();
beforeEach(() => {
  fixture.setUp();
  runProgram('git', ['init'], fixture.directory);
});
afterEach(() => fixture.tearDown());

function listUntrackedFiles() {
  const output = runProgram(
    'git',
    ['ls-files', '--others', '--exclude-standard'],
    fixture.directory,
  );
  return output.split('\n').filter(Boolean);
}

test.each(['van.json', '#van [1]*.json', 'new/van.json'])(
  'git ignores the code in %s',
  (fileName) => {
    fixture.runCommandOrThrow(['create', '--url', url, '--json', fileName]);

    expect(listUntrackedFiles()).toEqual([]);
  },
);

test('git ignores the dropped cards of a reissue', () => {
  fixture.runBatch(`label,url\nVan,${url}\nTruck,${url}`);

  expect(fixture.runReissue(`label,url\nVan,${url}`).status).toBe(0);

  expect(listUntrackedFiles()).toEqual(['rows.csv']);
});

test("git ignores a batch in an existing directory, but not that directory's other files", () => {
  mkdirSync(fixture.getPath('cards'));
  fixture.writeFile('cards/notes.json', '{}');

  expect(fixture.runBatch(`url\n${url}`).status).toBe(0);

  expect(listUntrackedFiles()).toEqual(['cards/notes.json', 'rows.csv']);
});
