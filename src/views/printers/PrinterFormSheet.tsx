import { DiscardDialog } from '../../components/DiscardDialog';
import { useTranslation } from '../../i18n';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import {
  usePrinterFormViewModel,
  type PrinterFormSource,
} from '../../viewmodels/printers/usePrinterFormViewModel';
import { PrinterFields } from './PrinterFields';
import { PrinterTypeGrid } from './PrinterTypeGrid';

type Props = {
  source: PrinterFormSource;
  onSaved: () => void;
  onClose: () => void;
};

export function PrinterFormSheet({ source, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const form = usePrinterFormViewModel(source, { onSaved, onClose });
  const { host, printer } = source;
  const { type } = form.values;

  function getHeading() {
    if (!host) {
      return {
        title: t('printers.form.editTitle'),
        subtitle: [printer.ip, ...printer.macAddresses].join(' · '),
      };
    }
    const { ip, openPorts, guess } = host;
    return {
      title: t(
        guess.type ? 'printers.form.addTitle' : 'printers.form.unknownTitle',
      ),
      subtitle:
        openPorts.length > 0
          ? t('printers.form.answered', { ip, ports: openPorts.join(', ') })
          : t('printers.form.noAnswer', { ip }),
    };
  }

  return (
    <>
      {/* An edited form closes only through its buttons, so a swipe cannot discard it. */}
      <Sheet
        visible
        {...getHeading()}
        dismissible={!form.hasChanges}
        onClose={onClose}
      >
        {host?.guess.isUnsupported && (
          <Notice tone="warning" text={t('printers.form.unsupported')} />
        )}
        {form.savedDuplicate && (
          <Notice
            tone="active"
            text={t('printers.form.alreadySaved', {
              name: form.savedDuplicate.name,
            })}
          />
        )}
        <PrinterTypeGrid selectedType={type} onSelect={form.selectType} />
        {type && <PrinterFields form={form} type={type} />}
        {!form.hasMacAddress && (
          <Notice tone="neutral" text={t('printers.list.noMacHint')} />
        )}
        {form.errorMessage && <Notice tone="danger" text={form.errorMessage} />}
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={form.cancel}
          />
          <Button
            label={t('common.save')}
            disabled={!form.canSave}
            busy={form.isSaving}
            onPress={form.save}
          />
        </ButtonRow>
        {printer && (
          <Button
            compact
            variant="danger"
            icon="trash-2"
            label={t('printers.form.delete')}
            onPress={() => form.setIsDeleteRequested(true)}
          />
        )}
      </Sheet>
      <ConfirmationDialog
        visible={form.isDeleteRequested}
        icon="trash-2"
        title={t('printers.form.deleteTitle', { name: printer?.name })}
        message={t('printers.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        destructive
        onConfirm={form.confirmDelete}
        onCancel={() => form.setIsDeleteRequested(false)}
      />
      <DiscardDialog
        visible={form.isDiscardRequested}
        onDiscard={onClose}
        onKeepEditing={form.keepEditing}
      />
    </>
  );
}
