import type { ReactNode } from 'react';
import { AndroidKeyboardAvoidingView } from './AndroidKeyboardAvoidingView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

type Props = {
  title: string;
  onBack?: () => void;
  /** Stays under the scrolling fields, for example an ActionBar. */
  footer?: ReactNode;
  children: ReactNode;
};

export function FormScreen({ title, onBack, footer, children }: Props) {
  return (
    <Screen>
      <AndroidKeyboardAvoidingView>
        <ScreenHeader variant="detail" title={title} onBack={onBack} />
        <ScrollContent hasTextFields>{children}</ScrollContent>
        {footer}
      </AndroidKeyboardAvoidingView>
    </Screen>
  );
}
