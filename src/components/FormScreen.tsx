import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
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
      {/* Android is edge-to-edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScreenHeader variant="detail" title={title} onBack={onBack} />
        <ScrollContent>{children}</ScrollContent>
        {footer}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
