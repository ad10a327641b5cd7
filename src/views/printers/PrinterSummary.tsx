import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import type { Printer, PrinterType } from '../../models/printer';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { PRINTER_ICONS } from './printerIcons';

type Props = Pick<Printer, 'name' | 'ip' | 'macAddresses'> & {
  type: PrinterType | null;
  isUnsupported?: boolean;
};

/** The icon, name, type and addresses of a found host or a saved printer. */
export function PrinterSummary({
  name,
  ip,
  macAddresses,
  type,
  isUnsupported = false,
}: Props) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <IconBadge icon={type ? PRINTER_ICONS[type] : 'help-circle'} />
      <View style={styles.text}>
        <Row align="flex-start">
          <Typography
            variant="bodyStrong"
            numberOfLines={3}
            style={styles.name}
          >
            {name}
          </Typography>
          <StatusPill
            label={
              type ? t(`printers.types.${type}`) : t('printers.list.chooseType')
            }
            tone={type ? 'active' : 'warning'}
          />
        </Row>
        <Typography variant="footnote">
          {ip} · {macAddresses[0] ?? t('printers.list.noMac')}
        </Typography>
        {isUnsupported && (
          <Typography variant="label" color="warning">
            {t('printers.list.unsupported')}
          </Typography>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  name: { flex: 1, alignSelf: 'center' },
});
