import { findRowWarnings, findWarnings } from './warnings';

const url = 'https://hooks.fleet.example/button';

function createRows(cellsOfRows) {
  const emptyRow = { label: '', serial: '', url, token: '' };
  return cellsOfRows.map((cells, index) => ({ ...emptyRow, ...cells, lineNumber: index + 2 }));
}

test.each([
  [{ url: 'https://n8n.example/webhook-test/a' }, 'works only briefly'],
  [{ label: '#N/A' }, 'the label is a formula error'],
])('%j gets a warning', (cells, expectedMessage) => {
  expect(findWarnings({ url, ...cells })).toEqual([expect.stringContaining(expectedMessage)]);
});

test.each([
  [[{ token: 'a' }, { token: 'b' }, { token: 'a' }], 'lines 2, 4: the same token'],
  [[{ label: 'Spare' }, { label: 'spare' }], 'lines 2, 3: the same label'],
])('the rows %j get a warning', (cellsOfRows, expectedMessage) => {
  expect(findRowWarnings(createRows(cellsOfRows))).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});

test.each([
  ['no token and no label', [{}, {}]],
  ['one label and a serial', [{ label: 'Spare', serial: 'BG12-A34567' }, { label: 'Spare' }]],
])('two rows with %s get no warning', (_, cellsOfRows) => {
  expect(findRowWarnings(createRows(cellsOfRows))).toEqual([]);
});

test.each([
  [1, 'line 2: '],
  [5, 'lines 2, 3, 4, 5, 6: '],
  [100, 'lines 2, 3, 4, 5, 6 and 95 more: '],
])('%i rows with the same warning get one message that starts with %j', (rowCount, prefix) => {
  const rows = createRows(Array(rowCount).fill({ url: 'https://n8n.example/webhook-test/a' }));

  expect(findRowWarnings(rows)).toEqual([expect.stringMatching(`^${prefix}an n8n`)]);
});
