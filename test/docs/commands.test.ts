import { CommandFixture } from '../support/CommandFixture';
import { readCodeBlocks } from './markdown';

const fixture = new CommandFixture();
beforeEach(() => fixture.setUp());
afterEach(() => fixture.tearDown());

/** Returns the arguments of each `npm run setup-code` example on the page, as one line. */
function readExamples(pageName) {
  const script = readCodeBlocks(pageName, 'sh').join('').replaceAll('\\\n  ', '');
  return script.match(/(?<=^npm run setup-code -- )[^<\n]+/gm);
}

function runExample(example) {
  const words = example.match(/'[^']*'|\S+/g).map((word) => word.replaceAll("'", ''));
  const { status, stderr } = fixture.runCommand(words, { input: 'example-token' });
  return { status, stderr };
}

const success = { status: 0, stderr: expect.not.stringMatching(/warning|error/) };

test.each(readExamples('webhook.md'))('the recipe "%s" succeeds', (example) => {
  expect(runExample(example)).toEqual(success);
});

test('the examples in setup-code-command.md succeed in sequence', () => {
  fixture.writeFile('vans.csv', readCodeBlocks('setup-code-command.md', 'csv')[0]);

  for (const example of readExamples('setup-code-command.md')) {
    expect(runExample(example)).toEqual(success);
  }
});
