import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { describeGridDay } from '~/components/calendar/month/describeGridDay';
import { toIsoDate } from '~/domain/dates';
import { buildLedger } from '~/domain/ledger/buildLedger';
import { pressButton, advanceTimers } from '~/tests/support/actions';
import { buildAccount, buildTrip } from '~/tests/support/builders';
import { renderApp } from '~/tests/support/renderApp';

// A cell calls describeGridDay once per render.
jest.mock('~/components/calendar/month/describeGridDay', () => {
  const actual = jest.requireActual('~/components/calendar/month/describeGridDay');
  return { describeGridDay: jest.fn(actual.describeGridDay) };
});
jest.mock('~/domain/ledger/buildLedger', () => {
  const actual = jest.requireActual('~/domain/ledger/buildLedger');
  return { buildLedger: jest.fn(actual.buildLedger) };
});

const CELL_SIZE = 50;

/** March 2027 starts on a Monday, in the first cell. */
function getPoint(dayOfMarch) {
  const index = dayOfMarch - 1;
  return { x: ((index % 7) + 0.5) * CELL_SIZE, y: (Math.floor(index / 7) + 0.5) * CELL_SIZE };
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers();
}

function dragAcrossDays(startDay, endDay, finalState = State.END) {
  return fireGesture('range-drag', [
    { state: State.BEGAN, ...getPoint(startDay) },
    { state: State.ACTIVE, ...getPoint(startDay) },
    { state: State.ACTIVE, ...getPoint(endDay) },
    { state: finalState, ...getPoint(endDay) },
  ]);
}

function swipeBy(translationX) {
  return fireGesture('page-swipe', [{ state: State.END, translationX, velocityX: 0 }]);
}

/** Sends one event of a drag that stays in progress, which `fireGestureHandler` cannot do. */
async function sendDragEvent(handlerName, dayOfMarch) {
  act(() => getByGestureTestId('range-drag').handlers[handlerName](getPoint(dayOfMarch)));
  await advanceTimers();
}

function listSelectedDays() {
  return screen.queryAllByRole('button', { name: /, selected$/ });
}

beforeEach(async () => {
  const trips = [buildTrip({ startDate: '2027-05-01', endDate: '2027-05-14' })];
  await renderApp({ account: buildAccount({ trips }), url: '/calendar' });
  const layout = { width: 7 * CELL_SIZE, height: 5 * CELL_SIZE };
  fireEvent(screen.getByTestId('month-grid'), 'layout', { nativeEvent: { layout } });
  await advanceTimers();
});

describe('long press and drag', () => {
  it('opens Add trip with the dragged days', async () => {
    await dragAcrossDays(2, 19);

    await pressButton('Add trip');

    expect(screen).toHavePathnameWithParams('/trips/add?startDate=2027-03-02&endDate=2027-03-19');
  });

  it('opens Add leave with days that were dragged backwards', async () => {
    await dragAcrossDays(19, 2);

    await pressButton('Add leave');

    expect(screen).toHavePathnameWithParams('/leaves/add?startDate=2027-03-02&endDate=2027-03-19');
  });

  it('selects nothing when the system cancels the gesture', async () => {
    await dragAcrossDays(2, 19, State.CANCELLED);

    expect(listSelectedDays()).toHaveLength(0);
  });

  it('clears the selection when its sheet is closed', async () => {
    await dragAcrossDays(2, 19);

    await pressButton('Close');

    expect(listSelectedDays()).toHaveLength(0);
  });

  it('waits for the last day after a long press without a drag', async () => {
    await dragAcrossDays(2, 2);

    expect(screen.getByText('From 2 Mar. Tap the last day')).toBeOnTheScreen();
  });

  it('renders only the cells that join the selection', async () => {
    await sendDragEvent('onStart', 2);
    await sendDragEvent('onUpdate', 10);
    describeGridDay.mockClear();

    await sendDragEvent('onUpdate', 12);

    const renderedDates = describeGridDay.mock.calls.map(([gridDay]) => toIsoDate(gridDay.day));
    expect(renderedDates).toEqual(['2027-03-11', '2027-03-12']);
  });

  it('does not rebuild the ledger', async () => {
    expect(buildLedger).toHaveBeenCalled();
    buildLedger.mockClear();

    await dragAcrossDays(2, 19);

    expect(buildLedger).not.toHaveBeenCalled();
  });
});

describe('two taps', () => {
  it('select a range across months', async () => {
    await pressButton('Select days');
    await pressButton('Saturday 20 March');
    await pressButton('Next month');
    await pressButton('Tuesday 20 April');

    await pressButton('Add trip');

    expect(screen).toHavePathnameWithParams('/trips/add?startDate=2027-03-20&endDate=2027-04-20');
  });

  it('can be abandoned after the first tap', async () => {
    await pressButton('Select days');
    await pressButton('Saturday 20 March');

    await pressButton('Stop selecting');

    expect(listSelectedDays()).toHaveLength(0);
  });
});

describe('Android’s back button', () => {
  let addListener;
  let platform;

  async function pressBack() {
    const [, handleBack] = addListener.mock.lastCall;
    act(() => expect(handleBack()).toBe(true));
    await advanceTimers();
  }

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    addListener = jest.spyOn(BackHandler, 'addEventListener');
  });

  afterEach(() => {
    platform.restore();
    addListener.mockRestore();
  });

  it('ends a selection', async () => {
    await pressButton('Select days');

    await pressBack();

    expect(screen.queryByText('Tap the first day')).toBeNull();
  });

  it('returns from the year to the month', async () => {
    await pressButton('Show the year');

    await pressBack();

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });
});

describe('swipe', () => {
  it.each([
    [-120, 'April 2027'],
    [120, 'February 2027'],
    [-30, 'March 2027'],
  ])('by %i points shows %s', async (translationX, name) => {
    await swipeBy(translationX);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});
