// FlashList renders only the rows that fit its measured size, and Jest performs no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

// expo-router's testing library replaces react-native-reanimated with this module, whose shared
// values lack the listener methods that react-native-actions-sheet calls.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  const createSharedValue = (value) => ({
    value,
    get() {
      return this.value;
    },
    set(nextValue) {
      this.value = nextValue;
    },
    addListener() {},
    removeListener() {},
  });
  return {
    ...reanimated,
    useReducedMotion: () => true,
    useSharedValue: (value) => useState(() => createSharedValue(value))[0],
  };
});

// A console error or warning fails the test that caused it.
let consoleSpies = [];

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
});

afterEach(() => {
  const calls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(calls.map((call) => require('node:util').format(...call))).toEqual([]);
});
