import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Gives each child an equal share of the width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="stretch">
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'center' },
});
