import { formatByteSize, formatCount } from '../../src/utils/quantityFormat';

test.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [2, '2 photos'],
])('a count of %i is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [240_000, '240 KB'],
  [999_600, '1.0 MB'],
  [2_340_000, '2.3 MB'],
  [9_960_000, '10 MB'],
  [1_200_000_000, '1.2 GB'],
])('%i bytes is "%s"', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
