import type { ComponentType } from 'react';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** The accessible name, and the title where the platform's picker has one. */
  label: string;
  /** Wall-clock text: YYYY-MM-DD in `date` mode, HH:mm in `time` mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  /** A BCP 47 language tag. */
  locale: string;
  confirmLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

/** Opens when mounted, and calls either `onConfirm` or `onCancel`. */
export type DateTimePickerView = ComponentType<DateTimePickerProps>;
