import type { PropsWithChildren, ReactElement } from 'react';

import { Touchable } from '~/components/ui/base/Touchable';
import { useServices } from '~/hooks/useServices';

interface RadioButtonProps extends PropsWithChildren {
  isSelected: boolean;
  className?: string;
  onSelect(): void;
}

/** The role, state and haptics that every single-choice control shares. */
export function RadioButton({ isSelected, onSelect, ...props }: RadioButtonProps): ReactElement {
  const { haptics } = useServices();
  function handlePress(): void {
    haptics.signalSelection();
    onSelect();
  }
  return <Touchable role="radio" aria-checked={isSelected} onPress={handlePress} {...props} />;
}
