import { act, fireEvent, screen } from 'expo-router/testing-library';
import escapeRegExp from 'lodash/escapeRegExp';

/** Runs pending promises and the fake timers of the next `durationMs`, then renders. */
export async function advanceTimers(durationMs = 300) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

export const pressButton = (name: string | RegExp) => pressByRole('button', name);
export const selectChoice = (name: string | RegExp) => pressByRole('radio', name);
export const toggleSwitch = (name: string | RegExp) => pressByRole('switch', name);
export const openTab = (name: string) => pressByRole('tab', name);

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** `value` is `YYYY-MM-DD` for a date field and `hh:mm` for a time field. */
export async function pickDate(label: string, value: string) {
  await pressButton(new RegExp(`^${escapeRegExp(label)}, `));
  await typeText('Picker value', value);
  await pressButton('Done');
}
