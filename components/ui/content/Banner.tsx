import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

import { Icon, type IconName } from '~/components/ui/base/Icon';
import { Text } from '~/components/ui/base/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useHasLargeText } from '~/hooks/useHasLargeText';

const ICONS = {
  negative: 'alert-circle',
  warning: 'alert',
  positive: 'check-decagram',
  accent: 'information',
  muted: 'information-outline',
} as const;

interface BannerProps extends PropsWithChildren {
  tone: keyof typeof ICONS;
  title?: string;
  message: string;
  icon?: IconName;
}

/** An inline message. Its children are the actions that it offers. */
export function Banner({
  tone,
  title,
  message,
  icon = ICONS[tone],
  children,
}: BannerProps): ReactElement {
  const isAlert = tone === 'negative' || tone === 'warning';
  const hasLargeText = useHasLargeText();
  useAnnouncement(tone === 'negative' ? (title ?? message) : undefined);
  return (
    <Card tone={tone} className="gap-2.5 p-3.5">
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        aria-live="polite"
        className={hasLargeText ? 'gap-1' : 'flex-row gap-2.5'}>
        <Icon name={icon} size={hasLargeText ? 28 : 20} color={tone} />
        <View className="shrink gap-0.5">
          {!!title && (
            <Text variant="row" color={tone === 'muted' ? 'text' : tone} className="font-semibold">
              {title}
            </Text>
          )}
          <Text className="text-[14px] leading-[20px]">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
