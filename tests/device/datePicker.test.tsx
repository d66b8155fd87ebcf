import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDatePicker } from '~/services/device/datePicker';
import { BRITISH_LOCALE } from '~/tests/support/locales';

// Only the library's native half is mocked. Android has one module for each kind of dialog.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialogModule = {
    open: (options) => mockDialog.open(options),
    dismiss: () => mockDialog.dismiss(),
  };
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC.*Picker$/.test(name) ? dialogModule : registry.getEnforcing(name),
  };
});

const isAndroid = Platform.OS === 'android';
const describeOnAndroid = isAndroid ? describe : describe.skip;

function renderPicker({ mode = 'date', value = '2027-03-10', locale = {} } = {}) {
  const dialogResult = {};
  mockDialog.open
    .mockReset()
    .mockReturnValue(
      new Promise((resolve, reject) => Object.assign(dialogResult, { resolve, reject }))
    );
  const props = {
    mode,
    value,
    label: 'Leave home',
    locale: { ...BRITISH_LOCALE, ...locale },
    accentColor: '#C2410C',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<deviceDatePicker.Picker {...props} />);
  const nativeProps = isAndroid ? mockDialog.open.mock.calls[0][0] : screen.root.props;

  async function selectInstant(isoTimestamp: string) {
    const timestamp = Date.parse(isoTimestamp);
    if (isAndroid) {
      await act(async () => dialogResult.resolve({ action: `${mode}SetAction`, timestamp }));
    } else {
      fireEvent(screen.root, 'change', { nativeEvent: { timestamp } });
    }
  }

  /** Formats an instant as the native picker shows it. */
  const formatInstant = (timestampMs: number) =>
    new Date(timestampMs).toLocaleString('sv-SE', { timeZone: nativeProps.timeZoneName });
  const shownValue = formatInstant(nativeProps.value ?? nativeProps.date);
  return { props, nativeProps, dialogResult, shownValue, formatInstant, selectInstant };
}

const ZONED_DATES = [
  ['Pacific/Kiritimati', '2028-02-29', '+14:00'],
  ['Pacific/Honolulu', '2028-02-29', '-10:00'],
  ['Europe/London', '2027-03-28', '+01:00'],
  ['Europe/London', '2027-10-31', '+00:00'],
  // The clocks skip midnight on this date.
  ['America/Santiago', '2027-09-05', '-03:00'],
];

describe.each(ZONED_DATES)('a phone in %s on %s', (timeZone, date, offset) => {
  it('opens the date picker on that date', () => {
    const { shownValue } = renderPicker({ value: date, locale: { timeZone } });

    expect(shownValue).toBe(`${date} 12:00:00`);
  });

  it.each(['01:30', '12:00', '23:59'])(
    'reports that date when it is picked at %s',
    async (time) => {
      const { props, selectInstant } = renderPicker({ locale: { timeZone } });

      await selectInstant(`${date}T${time}:00${offset}`);

      expect(props.onChange.mock.calls).toEqual([[date]]);
    }
  );
});

it('limits the date picker to the supported dates', () => {
  const { nativeProps, formatInstant } = renderPicker({
    locale: { timeZone: 'Pacific/Kiritimati' },
  });

  expect([nativeProps.minimumDate, nativeProps.maximumDate].map(formatInstant)).toEqual([
    '2000-01-01 12:00:00',
    '2099-12-31 12:00:00',
  ]);
});

it('opens the time picker on the given time', () => {
  const locale = { timeZone: 'Asia/Kolkata' };
  const { shownValue } = renderPicker({ mode: 'time', value: '00:15', locale });

  expect(shownValue).toMatch(/ 00:15:00$/);
});

it('reports the time that the time picker shows', async () => {
  const locale = { timeZone: 'Asia/Kolkata' };
  const { props, selectInstant } = renderPicker({ mode: 'time', value: '09:00', locale });

  await selectInstant('2000-01-01T23:45:00Z');

  expect(props.onChange.mock.calls).toEqual([['23:45']]);
});

describeOnAndroid('the Android dialog', () => {
  it.each([0, 1, 6])('starts its weeks on weekday %i of the locale', (firstWeekday) => {
    const { nativeProps } = renderPicker({ locale: { firstWeekday } });

    expect(nativeProps.firstDayOfWeek).toBe(firstWeekday);
  });

  it('uses the 12-hour clock of the locale', () => {
    const locale = { uses24HourClock: false };
    const { nativeProps } = renderPicker({ mode: 'time', value: '09:00', locale });

    expect(nativeProps.is24Hour).toBe(false);
  });

  it('does not open again when its props change', () => {
    const { props } = renderPicker();

    screen.rerender(<deviceDatePicker.Picker {...props} onChange={jest.fn()} />);

    expect(mockDialog.open).toHaveBeenCalledTimes(1);
  });

  it('reports Cancel as a dismissal', async () => {
    const { props, dialogResult } = renderPicker();

    await act(async () => dialogResult.resolve({ action: 'dismissedAction' }));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  it('reports a failure to open as a dismissal', async () => {
    const { props, dialogResult } = renderPicker();

    await act(async () => dialogResult.reject(new Error('No activity')));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes when its field unmounts', () => {
    renderPicker();
    mockDialog.dismiss.mockClear();

    screen.unmount();

    expect(mockDialog.dismiss).toHaveBeenCalledTimes(1);
  });
});
