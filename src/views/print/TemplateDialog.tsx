import { useTranslation } from '../../i18n';
import { describePaper } from '../../i18n/describePaper';
import { OptionDialog } from '../../ui/OptionDialog';
import type { PrintViewModel } from '../../viewmodels/print/usePrintViewModel';
import { PRINTER_ICONS } from '../printers/printerIcons';

export function TemplateDialog({ viewModel }: { viewModel: PrintViewModel }) {
  const { t } = useTranslation();
  const options = viewModel.entries.map(
    ({ record, template, printerNames }) => ({
      value: record.id,
      label: record.name,
      description: template
        ? [describePaper(record, t), ...printerNames].join(' · ')
        : t('print.failures.unreadable.title'),
      icon: template
        ? PRINTER_ICONS[record.target]
        : ('alert-triangle' as const),
    }),
  );

  return (
    <OptionDialog
      visible={viewModel.isChoosingTemplate}
      title={t('print.chooseTemplate')}
      options={options}
      selectedValue={viewModel.selectedEntry?.record.id}
      onSelect={viewModel.selectTemplate}
      onClose={viewModel.closeTemplateChoice}
    />
  );
}
