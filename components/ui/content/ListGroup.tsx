import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

import { Text } from '~/components/ui/base/Text';

/** A card of rows with a divider between them. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View className="gap-2">
      {!!title && (
        <Text role="heading" variant="label" color="muted" className="mt-2">
          {title}
        </Text>
      )}
      <Card className="py-0.5">
        {Children.map(rows, (row, index) => (
          <View className={index > 0 ? 'border-t border-border' : 'border-t-0'}>{row}</View>
        ))}
      </Card>
    </View>
  );
}
