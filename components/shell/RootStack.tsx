import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '~/hooks/useColors';
import { useSession } from '~/hooks/useSession';

const EDITOR_ROUTES = [
  ...['activities', 'adjustments', 'cash-outs', 'events', 'leaves', 'pay-rules', 'trips'].flatMap(
    (directory) => [`${directory}/add`, `${directory}/[id]/edit`]
  ),
  'payslips/[closeDate]',
  'rota/plan',
  'settings/opening-balances',
  'settings/region',
  'trips/[id]/move',
];

const DETAIL_ROUTES = [
  'settings/about',
  'settings/appearance',
  'settings/delete-account',
  'settings/export',
  'settings/pay-rules',
  'settings/privacy',
  'settings/reminders',
  'sync/conflicts',
];

// Editors slide up as cards. A native iOS modal would cover the snackbar and the root's dialogs.
const EDITOR_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  gestureEnabled: false,
} as const;

// react-native-screens plays its own transitions whatever the Reduce Motion setting is.
const REDUCED_MOTION_EDITOR_OPTIONS = { ...EDITOR_OPTIONS, animation: 'fade' } as const;

/** When a guard closes the current route, the first open route below replaces it. */
export function RootStack(): ReactElement {
  const { background } = useColors();
  const { status } = useSession();
  const isSignedIn = status === 'ready' || status === 'needsSetup';
  const editorOptions = useReducedMotion() ? REDUCED_MOTION_EDITOR_OPTIONS : EDITOR_OPTIONS;
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }}>
      <Stack.Protected guard={status === 'ready'}>
        <Stack.Screen name="(tabs)" />
        {EDITOR_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={editorOptions} />
        ))}
        {DETAIL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={status === 'needsSetup'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="auth/sign-in" />
        <Stack.Screen name="auth/create-account" />
        <Stack.Screen name="auth/magic" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'firstSync'}>
        <Stack.Screen name="sync/first" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'accountDeleted'}>
        <Stack.Screen name="auth/account-deleted" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="confirm-email" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn || status === 'signedOut'}>
        <Stack.Screen name="auth/reset" />
      </Stack.Protected>
    </Stack>
  );
}
