import { statSync, symlinkSync } from 'node:fs';
import { CommandFixture } from '../../test/support/CommandFixture';
import { writeSecretFiles } from './secretFiles';

const fixture = new CommandFixture();
beforeEach(() => fixture.setUp());
afterEach(() => fixture.tearDown());

function writeFiles(...fileNames) {
  writeSecretFiles(fileNames.map((name) => ({ filePath: fixture.getPath(name), content: 'new' })));
}

function getPermissions(fileName) {
  return statSync(fixture.getPath(fileName)).mode & 0o777;
}

test('a file is readable by its owner only', () => {
  writeFiles('van.json');

  expect(getPermissions('van.json')).toBe(0o600);
});

test('a new directory is accessible to its owner only', () => {
  writeFiles('cards/van.json');

  expect(getPermissions('cards')).toBe(0o700);
});

test('an existing file is never overwritten', () => {
  fixture.writeFile('van.json', 'old');

  expect(() => writeFiles('van.json')).toThrow('van.json already exists');
  expect(fixture.readFile('van.json')).toBe('old');
});

test('one existing file prevents every write', () => {
  fixture.writeFile('van.json', 'old');

  expect(() => writeFiles('van.png', 'van.json')).toThrow('already exists');
  expect(fixture.listFiles()).toEqual(['van.json']);
});

test('a dangling symbolic link is not followed', () => {
  symlinkSync('target.json', fixture.getPath('van.json'));

  expect(() => writeFiles('van.json')).toThrow('van.json already exists');
});

test('a failed write removes the directory that it created', () => {
  expect(() => writeFiles('cards/van.json', 'cards/van.json')).toThrow('EEXIST');
  expect(fixture.listFiles()).toEqual([]);
});

test('a failed write removes the files written before it', () => {
  expect(() => writeFiles('van.png', 'van.json', 'van.json')).toThrow('EEXIST');
  expect(fixture.listFiles()).toEqual([]);
});
