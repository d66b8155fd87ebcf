import { toDecimalString } from '~/domain/amounts';
import { findPatternProblem, getBreakEvenRate } from '~/domain/planning/rota/rotaPattern';

function buildPattern(overrides) {
  return { travelOutDays: 0, travelBackDays: 0, travelSource: 'daysOff', ...overrides };
}

describe('getBreakEvenRate', () => {
  test.each([
    [{ daysOn: 14, daysOff: 21 }, '1.5'],
    [{ daysOn: 60, daysOff: 30 }, '0.5'],
    [{ daysOn: 21, daysOff: 21, travelOutDays: 1, travelBackDays: 1 }, '0.904762'],
    [{ daysOn: 14, daysOff: 14, travelOutDays: 1, travelSource: 'daysOn' }, '1.076924'],
  ])('for %j is %s, rounded up', (overrides, expectedRate) => {
    expect(toDecimalString(getBreakEvenRate(buildPattern(overrides)).rate)).toBe(expectedRate);
  });

  test('a rate of exactly 2 is within the limit', () => {
    expect(getBreakEvenRate(buildPattern({ daysOn: 14, daysOff: 28 })).isAboveLimit).toBe(false);
  });

  test('a rate above 2 is flagged', () => {
    expect(getBreakEvenRate(buildPattern({ daysOn: 14, daysOff: 29 })).isAboveLimit).toBe(true);
  });
});

describe('findPatternProblem', () => {
  const shortPattern = { daysOn: 2, daysOff: 2, travelOutDays: 1, travelBackDays: 1 };

  test.each([
    ['daysOff', 'noDaysAtHome'],
    ['daysOn', 'noDaysOnBoard'],
  ])('travel that consumes all %s gives %s', (travelSource, code) => {
    expect(findPatternProblem({ ...shortPattern, travelSource })).toEqual({ code });
  });
});
