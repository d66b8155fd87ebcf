import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppearanceOption } from '~/components/settings/AppearanceOption';
import { StackScreen, Text } from '~/components/ui';
import { useAppearance } from '~/hooks/settings/useAppearance';
import { useSnackbar } from '~/hooks/useSnackbar';
import { t } from '~/locales';
import type { Appearance } from '~/services/appearance';

const OPTIONS: Appearance[] = ['system', 'light', 'dark'];

export default function AppearanceScreen(): ReactElement {
  const { appearance, changeAppearance } = useAppearance();
  const showSnackbar = useSnackbar();

  function selectOption(option: Appearance): void {
    changeAppearance(option).catch(() => showSnackbar({ message: t('settings.saveFailed') }));
  }

  return (
    <StackScreen title={t('settings.appearance.title')}>
      <View
        role="radiogroup"
        aria-label={t('settings.appearance.title')}
        className="flex-row gap-3">
        {OPTIONS.map((option) => (
          <AppearanceOption
            key={option}
            appearance={option}
            isSelected={option === appearance}
            onSelect={() => selectOption(option)}
          />
        ))}
      </View>
      <Text color="muted" aria-live="polite" className="mt-3 text-center">
        {t(`settings.appearance.${appearance}.description`)}
      </Text>
    </StackScreen>
  );
}
