import {
  Children,
  cloneElement,
  isValidElement,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { Button } from './Button';
import { Row } from './Row';

/** Gives each `Button` an equal share of the width, and the height of the tallest. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="stretch">
      {Children.map(
        children,
        child =>
          isValidElement<ComponentProps<typeof Button>>(child) && (
            <View style={styles.column}>
              {cloneElement(child, {
                style: [child.props.style, styles.button],
              })}
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  button: { flexGrow: 1 },
});
