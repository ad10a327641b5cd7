import { useTranslation } from '../../i18n';
import type { Printer } from '../../models/printer';
import { findProtocol } from '../../printing/printerProtocols';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { formatOffset } from '../../viewmodels/printers/printerForm';
import { PrinterSummary } from './PrinterSummary';

type Props = {
  printer: Printer;
  isOnline: boolean;
  onEdit: () => void;
  onTestPage: () => void;
};

export function SavedPrinterCard({
  printer,
  isOnline,
  onEdit,
  onTestPage,
}: Props) {
  const { t } = useTranslation();
  const { name, offsetXmm, offsetYmm } = printer;
  const protocol = findProtocol(printer);

  return (
    <Card testID="savedPrinter">
      <PrinterSummary {...printer} />
      <Row wrap>
        {isOnline && (
          <StatusPill
            tone="success"
            icon="wifi"
            label={t('printers.list.online')}
          />
        )}
        {protocol && (
          <StatusPill
            tone="neutral"
            label={`${t(`printers.protocols.${protocol}`)} · ${printer.port}`}
          />
        )}
        {(offsetXmm !== 0 || offsetYmm !== 0) && (
          <StatusPill
            tone="neutral"
            label={t('printers.testPage.offsets', {
              x: formatOffset(offsetXmm),
              y: formatOffset(offsetYmm),
            })}
          />
        )}
      </Row>
      {printer.macAddresses.length === 0 && (
        <Typography variant="caption">
          {t('printers.list.noMacHint')}
        </Typography>
      )}
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('common.edit')}
          aria-label={t('printers.list.editPrinter', { name })}
          onPress={onEdit}
        />
        <Button
          compact
          variant="secondary"
          label={t('printers.list.testPage')}
          aria-label={t('printers.list.testPageFor', { name })}
          onPress={onTestPage}
        />
      </ButtonRow>
    </Card>
  );
}
