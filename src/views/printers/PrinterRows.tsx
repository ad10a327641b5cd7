import { useState } from 'react';
import { useTranslation } from '../../i18n';
import { ListRow } from '../../ui/ListRow';
import { OptionDialog } from '../../ui/OptionDialog';
import { StatusPill } from '../../ui/StatusPill';
import { Stepper } from '../../ui/Stepper';
import {
  MAX_COPY_COUNT,
  type PrintJobViewModel,
} from '../../viewmodels/printers/usePrintJobViewModel';
import { PRINTER_ICONS } from './printerIcons';

const MANAGE_PRINTERS = 'managePrinters';

/** The printer and copy count rows of the Print screen. */
export function PrinterRows({ viewModel }: { viewModel: PrintJobViewModel }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { printer, copyCount } = viewModel;

  if (!printer) {
    return (
      <ListRow
        icon="printer"
        caption={t('printers.job.printer')}
        title={t('printers.job.addPrinter')}
        subtitle={t('printers.job.noSuitablePrinter')}
        onPress={viewModel.addPrinter}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="printer"
        caption={t('printers.job.printer')}
        title={printer.name}
        trailing={
          viewModel.isPrinterOnline && (
            <StatusPill tone="success" label={t('printers.list.online')} />
          )
        }
        onPress={() => setIsChoosing(true)}
      />
      <ListRow
        icon="copy"
        caption={t('printers.job.copies')}
        title={String(copyCount)}
        trailing={
          <Stepper
            value={copyCount}
            onChange={viewModel.setCopyCount}
            min={1}
            max={MAX_COPY_COUNT}
            decrementLabel={t('printers.job.fewerCopies')}
            incrementLabel={t('printers.job.moreCopies')}
          />
        }
      />
      <OptionDialog
        visible={isChoosing}
        title={t('printers.job.printer')}
        options={[
          ...viewModel.printers.map(({ id, name, ip, type }) => ({
            value: id,
            label: name,
            description: ip,
            icon: PRINTER_ICONS[type],
          })),
          {
            value: MANAGE_PRINTERS,
            label: t('printers.job.managePrinters'),
            icon: 'settings',
          },
        ]}
        selectedValue={printer.id}
        onSelect={value =>
          value === MANAGE_PRINTERS
            ? viewModel.openPrinters()
            : viewModel.selectPrinter(value)
        }
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
