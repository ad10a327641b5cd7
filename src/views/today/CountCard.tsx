import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';

type Props = {
  icon: IconName;
  title: string;
  value: string;
  details: string[];
  onPress: () => void;
};

export function CountCard({ icon, title, value, details, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="xs">
        <Typography variant="footnote" style={styles.title}>
          {title}
        </Typography>
        <Icon name={icon} size={16} />
      </Row>
      <Typography variant="heading">{value}</Typography>
      {details.map(detail => (
        <Typography key={detail} variant="caption" numberOfLines={2}>
          {detail}
        </Typography>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingVertical: 12 },
  title: { flex: 1 },
});
