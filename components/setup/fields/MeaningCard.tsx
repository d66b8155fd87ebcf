import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text } from '~/components/ui';
import type { EntryStyle } from '~/constants/entryStyles';

interface MeaningCardProps extends EntryStyle {
  caption: string;
  /** Omitted while the answer is incomplete. */
  result?: string;
}

/** Shows what an answer means. Screen readers read `caption` and `result` as one sentence. */
export function MeaningCard({ icon, tone, caption, result }: MeaningCardProps): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={result ? `${caption} ${result}` : caption}
      tone={result ? tone : 'muted'}
      className="min-h-[76px] flex-row items-center gap-3.5 py-3">
      <Icon name={icon} size={28} color={result ? tone : 'muted'} />
      <View className="flex-1">
        <Text variant="label" color={result ? tone : 'muted'}>
          {caption}
        </Text>
        {!!result && (
          <Text variant="title" className="text-[20px] leading-[28px]">
            {result}
          </Text>
        )}
      </View>
    </Card>
  );
}
