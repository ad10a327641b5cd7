import { useTranslation } from '../../i18n';
import type { PrintTarget } from '../../models/printTemplate';
import type { IconName } from '../../ui/Icon';
import { OptionDialog } from '../../ui/OptionDialog';
import type { PrintViewModel } from '../../viewmodels/print/usePrintViewModel';
import { describePaper } from './describePaper';

const TARGET_ICONS: Record<PrintTarget, IconName> = {
  receipt: 'align-left',
  label: 'tag',
  dotMatrix: 'file-text',
  a4: 'file',
};

export function TemplateDialog({ viewModel }: { viewModel: PrintViewModel }) {
  const { t } = useTranslation();
  const options = viewModel.entries.map(({ record, template }) => ({
    value: record.id,
    label: record.name,
    description: template
      ? describePaper(record, t)
      : t('print.failures.unreadable.title'),
    icon: template ? TARGET_ICONS[record.target] : ('alert-triangle' as const),
  }));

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
