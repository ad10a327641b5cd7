import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';

type Props = {
  first: ReactNode;
  second: ReactNode;
  /** Gives `second` less width, for a time beside a date. */
  isSecondNarrow?: boolean;
  error?: string;
  hint?: string;
};

/** Two fields side by side, which wrap on a narrow screen, above one full-width message. */
export function FieldPair({
  first,
  second,
  isSecondNarrow = false,
  error,
  hint,
}: Props) {
  return (
    <View style={styles.pair}>
      <Row align="flex-start" wrap>
        <View style={styles.field}>{first}</View>
        <View style={[styles.field, isSecondNarrow && styles.narrow]}>
          {second}
        </View>
      </Row>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6 },
  field: { flexGrow: 1, flexBasis: 148 },
  narrow: { flexBasis: 84 },
});
