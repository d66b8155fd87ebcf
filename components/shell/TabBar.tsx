import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '~/components/ui';
import { t } from '~/locales';

const TABS = [
  { name: 'index', labelKey: 'common.tabs.home', icon: 'home-variant' },
  { name: 'calendar', labelKey: 'common.tabs.calendar', icon: 'calendar-month' },
  { name: 'ledger', labelKey: 'common.tabs.ledger', icon: 'text-box' },
  { name: 'settings', labelKey: 'common.tabs.settings', icon: 'cog' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const currentName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-background px-2"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = name === currentName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(labelKey)}
            onPress={() => navigation.navigate(name)}
            className="h-[58px] flex-1 items-center">
            <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={1.2}
              className="font-semibold text-[11px] leading-[16px]">
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
