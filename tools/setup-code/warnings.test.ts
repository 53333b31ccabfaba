import { findRowWarnings, findWarnings } from './warnings';

test.each([
  [{ serial: 'BG12 A34567' }, 'the serial does not have the form'],
  [{ token: '1.23457E+17' }, 'the token looks like a rounded number'],
  [{ token: '1,23457E+17' }, 'the token looks like a rounded number'],
  [{ token: '#N/A' }, 'the token looks like a formula error'],
  [{ token: '#REF!' }, 'the token looks like a formula error'],
  [{ label: 'משאית צפון' }, 'right-to-left label'],
])('%j gets a warning', (cells, expectedMessage) => {
  expect(findWarnings(cells)).toEqual([expect.stringContaining(expectedMessage)]);
});

test.each([{ serial: '' }, { serial: 'Any' }, { serial: 'bg12-a34567' }, { token: '1e10' }])(
  '%j gets no warning',
  (cells) => {
    expect(findWarnings(cells)).toEqual([]);
  },
);

test.each([
  [1, 'line 2: '],
  [5, 'lines 2, 3, 4, 5, 6: '],
  [100, 'lines 2, 3, 4, 5, 6 and 95 more: '],
])('%i rows with the same warning get one message that starts with %j', (rowCount, prefix) => {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    lineNumber: index + 2,
    serial: '7',
  }));

  expect(findRowWarnings(rows)).toEqual([expect.stringMatching(`^${prefix}the serial`)]);
});
