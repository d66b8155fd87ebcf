import * as fc from 'fast-check';

import { roundAmount, toAmount, toDecimalString } from '~/domain/amounts';
import { MAX_AMOUNT } from '~/domain/limits';

test('tenths add up without float error', () => {
  expect(toDecimalString(toAmount('0.1') + toAmount('0.2'))).toBe('0.3');
});

test.each([
  [12_000_000, '12'],
  [-2_080_000, '-2.08'],
  [-1, '-0.000001'],
  [0, '0'],
])('%i millionths are written "%s"', (amount, expectedText) => {
  expect(toDecimalString(amount)).toBe(expectedText);
});

test('every amount within the limits survives a round trip through text', () => {
  fc.assert(
    fc.property(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }), (amount) => {
      expect(toAmount(toDecimalString(amount))).toBe(amount);
    }),
    { seed: 1, numRuns: 2000 }
  );
});

test.each([
  ['1.005', '1.01'],
  ['-1.005', '-1.01'],
  ['1.004999', '1'],
])('%s rounds to %s', (text, expectedText) => {
  expect(toDecimalString(roundAmount(toAmount(text), 2))).toBe(expectedText);
});

test('a small negative amount rounds to positive zero', () => {
  expect(roundAmount(toAmount('-0.004'), 2)).toBe(0);
});
