import { statusIcons } from './Icon';

test('no two statuses share a symbol', () => {
  const symbols = Object.values(statusIcons).map(({ symbol }) => symbol);

  expect([...new Set(symbols)]).toEqual(symbols);
});
