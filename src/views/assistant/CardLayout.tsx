import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** A status pill beside the title. */
  status?: ReactNode;
  children?: ReactNode;
};

export function CardLayout({ icon, title, subtitle, status, children }: Props) {
  const styles = useStyles();
  return (
    <Card testID="card" style={styles.card}>
      <Row gap="md">
        <IconBadge icon={icon} size={40} />
        <View aria-live="polite" style={styles.titles}>
          <Row justify="space-between" gap="xs" wrap>
            <Typography variant="title" style={styles.title}>
              {title}
            </Typography>
            {status}
          </Row>
          <Typography variant="footnote">{subtitle}</Typography>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: {
    width: '92%',
    gap: spacingScale.sm + 2,
    borderColor: tones.active.fill,
  },
  titles: { flex: 1 },
  title: { flexShrink: 1 },
}));
