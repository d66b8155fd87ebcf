import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { advanceTimers } from './actions';

/** Sends `appState` to the listeners that are still subscribed to React Native's AppState mock. */
export async function setAppState(appState: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
  await advanceTimers();
}
