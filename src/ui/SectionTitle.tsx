import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Typography } from './Typography';

type Props = { title: string; trailing?: ReactNode };

export function SectionTitle({ title, trailing }: Props) {
  return (
    <Row>
      <Typography role="heading" variant="title" style={styles.title}>
        {title}
      </Typography>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
