import type { IconName } from '~/components/ui/base/Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown by ChoiceList only. */
  caption?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  /** A value that is in no choice selects nothing. */
  value: Value | undefined;
  onChange(value: Value): void;
}
