import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { formatManifest, parseManifest } from './manifest';
import { normalizeLabel, trimText } from './text';

const entry = { card: 'card-0001', label: 'Van', serial: '', host: 'a.example', version: '2' };

function formatLabelCell(label) {
  return parse(formatManifest([{ ...entry, label }]), { bom: true, columns: true })[0].label;
}

test.each(['=1+1', '+49 30 1', '-2', '@SUM(A1)', '007', '1-2', '1e5', '$5', 'March 5', 'TRUE'])(
  'the label %s gets an apostrophe, so that a spreadsheet keeps it as text',
  (label) => {
    expect(formatLabelCell(label)).toBe(`'${label}`);
  },
);

test.each(['Van 1', 'Market 5', 'Van "A", north', '倉庫', '🚚 1'])(
  'the label %s is written unchanged',
  (label) => {
    expect(formatLabelCell(label)).toBe(label);
  },
);

test('a manifest in a legacy encoding is refused', () => {
  const bytes = Buffer.from('card,label\n1,Café', 'latin1');

  expect(() => parseManifest(bytes)).toThrow('line 2: the text is not UTF-8');
});

test('any label is read back, on one line', () => {
  const labels = fc.string({ unit: fc.constantFrom(...`a0é倉😀 ,;|"'=-@\t\r\n`) }).map(trimText);
  const property = fc.property(labels, (label) => {
    const entries = parseManifest(Buffer.from(formatManifest([{ ...entry, label }])));

    expect(entries).toEqual([{ ...entry, label: normalizeLabel(label) }]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
