import type { IconName } from './Icon';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
};

export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  selectedValue: Value | null | undefined;
  onSelect: (value: Value) => void;
};
