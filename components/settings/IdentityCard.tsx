import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, ListRow, Text } from '~/components/ui';
import { LIMITED_FONT_SCALE } from '~/constants/theme';
import { useSession } from '~/hooks/useSession';
import { t } from '~/locales';

export function IdentityCard(): ReactElement | null {
  const { user } = useSession();
  const router = useRouter();
  if (!user) return null;

  return (
    <Card tone="accent" className="py-0">
      <View className="flex-row items-center gap-3 py-4">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
          <Icon name="account-hard-hat" size={26} color="on-accent" />
        </View>
        <View
          accessible
          role="group"
          aria-label={`${t('settings.signedInAs')} ${user.email}`}
          className="flex-1">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('settings.signedInAs')}
          </Text>
          {/* As two texts, a long address wraps before the @ and not inside a word. */}
          <View className="flex-row flex-wrap">
            {user.email.split(/(?=@)/).map((part) => (
              <Text
                key={part}
                variant="strong"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                className="max-w-full">
                {part}
              </Text>
            ))}
          </View>
        </View>
      </View>
      {!user.isEmailConfirmed && (
        <View className="border-t border-accent/20">
          <ListRow
            label={t('settings.confirmEmail.label')}
            labelColor="accent"
            caption={t('settings.confirmEmail.caption')}
            onPress={() => router.navigate('/confirm-email')}
          />
        </View>
      )}
    </Card>
  );
}
