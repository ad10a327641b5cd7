import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import type { Profile } from '../../models/session';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { cornerRadii, palette } from '../../ui/tokens';

type Props = { profile: Profile };

function getInitials(displayName: string): string {
  return displayName
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function ProfileSummary({ profile }: Props) {
  const { t } = useTranslation();
  const { displayName, account, role, department, company } = profile;
  const position = [t(`settings.roles.${role}`), department].filter(Boolean);

  return (
    <Row gap="md">
      <View aria-hidden style={styles.avatar}>
        <Typography variant="subheading" color="onBrand">
          {getInitials(displayName)}
        </Typography>
      </View>
      <View style={styles.text}>
        <Typography variant="subheading" color="onBrand">
          {displayName}
        </Typography>
        <Typography variant="footnote" color="onBrandSecondary">
          {position.join(' · ')}
        </Typography>
        <Typography variant="footnote" color="onBrandSecondary">
          {account} · {company.name}
        </Typography>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.blue600,
  },
  text: { flex: 1 },
});
