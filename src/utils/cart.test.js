import { buildLine, LAVENDER_ID, MINT_ID } from '../../dev/api-server/fixtures/store';
import { MAX_LINE_COUNT } from '../constants/store';
import { addLine, addOrderLines, applyCartChanges, listCartChanges, subtractLines } from './cart';

test.each([
  { stock: 40, expectedQty: 10 },
  { stock: 7, expectedQty: 7 },
])('adding to a line stops at $expectedQty with a stock of $stock', ({ stock, expectedQty }) => {
  const line = buildLine({ qty: 6, stock });

  expect(addLine([line], line)).toEqual([{ ...line, qty: expectedQty }]);
});

test('adding an order does not double the lines that are still in the cart', () => {
  const lines = [buildLine({ qty: 2 })];

  expect(addOrderLines(lines, lines)).toEqual(lines);
});

test('adding an order leaves a full cart unchanged', () => {
  const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) =>
    buildLine({ variantId: String(index) }),
  );

  expect(addOrderLines(lines, [buildLine()])).toEqual(lines);
});

test('subtracting an order keeps the units that were added later', () => {
  const mintLine = buildLine({ variantId: MINT_ID });

  const lines = subtractLines([buildLine({ qty: 3 }), mintLine], [buildLine({ qty: 1 }), mintLine]);

  expect(lines).toEqual([buildLine({ qty: 2 })]);
});

describe.each([
  ['is no longer sold', [], []],
  ['has sold out', [{ id: LAVENDER_ID, priceCents: 800, stock: 0 }], []],
  ['has only 2 left', [{ id: LAVENDER_ID, priceCents: 800, stock: 2 }], [{ qty: 2 }]],
  [
    'went from $8.00 to $7.05',
    [{ id: LAVENDER_ID, priceCents: 705, stock: 3 }],
    [{ qty: 3, priceCents: 705 }],
  ],
])('a variant that %s', (change, variants, expectedLines) => {
  const lines = [buildLine({ qty: 3 })];

  test('is reported', () => {
    expect(listCartChanges(lines, variants)).toEqual([`Silicone bib (Lavender) ${change}.`]);
  });

  test('updates the cart', () => {
    expect(applyCartChanges(lines, variants)).toMatchObject(expectedLines);
  });
});
