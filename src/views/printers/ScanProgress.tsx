import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import {
  cornerRadii,
  MIN_TOUCH_TARGET,
  palette,
  spacingScale,
} from '../../ui/tokens';
import type { PrinterScan } from '../../viewmodels/printers/usePrinterScan';

/** The scan's state on the screen header. */
export function ScanProgress({ scan }: { scan: PrinterScan }) {
  const { t } = useTranslation();
  const { status } = scan;
  if (status !== 'scanning' && status !== 'completed' && status !== 'stopped') {
    return null;
  }

  return (
    <View style={styles.panel}>
      <Row style={styles.summary}>
        <Typography
          aria-live="polite"
          variant="bodyStrong"
          color="onBrand"
          style={styles.text}
        >
          {t(`printers.scan.${status}`, { hostCount: scan.hosts.length })}
        </Typography>
        {status === 'scanning' && (
          <Touchable onPress={scan.stop} style={styles.stopButton}>
            <Typography variant="bodyStrong" color="onBrand">
              {t('printers.scan.stop')}
            </Typography>
          </Touchable>
        )}
      </Row>
      <ProgressBar
        isOnHeader
        label={t('printers.scan.progress')}
        fraction={scan.fraction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacingScale.md,
    paddingBottom: spacingScale.md,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: palette.headerBorder,
    backgroundColor: palette.blue800,
  },
  summary: { minHeight: MIN_TOUCH_TARGET },
  text: { flex: 1 },
  stopButton: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
