import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { KeyboardLayout } from '~/components/forms';
import { Text } from '~/components/ui';
import type { SetupStep } from '~/hooks/setup/useSetupForm';
import { t } from '~/locales';

interface StepLayoutProps extends PropsWithChildren {
  step: SetupStep;
  footer: ReactNode;
}

export function StepLayout({ step, footer, children }: StepLayoutProps): ReactElement {
  const title = t(`setup.steps.${step}.title`);
  // The route does not change between steps, so a screen reader announces nothing by itself.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <KeyboardLayout footer={footer}>
      <View className="mb-1 mt-2 gap-1.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{t(`setup.steps.${step}.subtitle`)}</Text>
      </View>
      {children}
    </KeyboardLayout>
  );
}
