import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';

type Props = {
  first: ReactNode;
  second: ReactNode;
  error?: string;
  hint?: string;
};

/** Two fields side by side, which wrap on a narrow screen, above one full-width message. */
export function FieldPair({ first, second, error, hint }: Props) {
  return (
    <View style={styles.pair}>
      <Row align="flex-start" wrap>
        <View style={styles.field}>{first}</View>
        <View style={styles.field}>{second}</View>
      </Row>
      {error ? (
        <Typography
          role="alert"
          aria-live="polite"
          variant="footnote"
          color="danger"
        >
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption">{hint}</Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6 },
  field: { flexGrow: 1, flexBasis: 148 },
});
