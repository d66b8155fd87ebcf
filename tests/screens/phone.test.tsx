// Behaviour that the browser preview cannot show.
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Keyboard, Modal, Platform } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import { pressButton, advanceTimers, typeText } from '~/tests/support/actions';
import { renderApp } from '~/tests/support/renderApp';

async function followLink(url: string) {
  act(() => router.navigate(url));
  await advanceTimers();
}

describe('a sheet', () => {
  it('closes when a link opens another screen', async () => {
    await renderApp({ url: '/calendar?date=2027-03-10' });

    await followLink('/settings/about');

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen).toHavePathname('/settings/about');
  });

  it('clears the link that opened it after a swipe down', async () => {
    await renderApp({ url: '/calendar' });
    // ActionSheet builds its swipe gesture once, around the handler of this first render.
    const closeBySwipe = screen.UNSAFE_getAllByType(ActionSheet).at(-1).props.onClose;
    await followLink('/calendar?date=2027-06-12');

    act(() => closeBySwipe());

    expect(screen).toHaveSearchParams({});
  });
});

describe('the discard dialog', () => {
  async function cancelEditedForm() {
    await renderApp({ url: '/adjustments/add' });
    await typeText('Reason', 'Bonus');
    await pressButton('Cancel');
  }

  it('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await cancelEditedForm();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps the edits when the system asks it to close', async () => {
    await cancelEditedForm();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTimers();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Bonus');
  });
});

it('announces a field error where the platform has no live regions', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
  await renderApp({ url: '/adjustments/add' });
  await typeText('Amount', '1');

  await pressButton('Save adjustment');

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages).toEqual(
    Platform.OS === 'ios' ? ['Give a reason, so that you can trace this later.'] : []
  );
});
