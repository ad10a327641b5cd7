import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../context/useServerTime';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { Typography } from '../../ui/Typography';

const TICK_INTERVAL_MS = 1000;

export function ServerTimeDisplay() {
  const { t } = useTranslation();
  const { timeZone, toMoment } = useFormatter();
  const now = toMoment(useServerTime(TICK_INTERVAL_MS));
  const city = timeZone.replace(/^.*\//, '').replace(/_/g, ' ');

  return (
    <View accessible role="timer" style={styles.display}>
      <Typography variant="clock" tabular maxFontSizeMultiplier={1.2}>
        {now.format('HH:mm')}
        <Typography
          variant="heading"
          color="textSecondary"
          tabular
          maxFontSizeMultiplier={1.2}
          style={styles.seconds}
        >
          {now.format(':ss')}
        </Typography>
      </Typography>
      <Typography variant="footnote">
        {t('clock.serverTime', { city, offset: now.format('Z') })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center' },
  // Android applies a nested line height to the whole line.
  seconds: { lineHeight: 60 },
});
