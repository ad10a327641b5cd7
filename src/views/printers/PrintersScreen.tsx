import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { EmptyList } from '../../ui/EmptyList';
import { OptionDialog } from '../../ui/OptionDialog';
import { SectionTitle } from '../../ui/SectionTitle';
import { SkeletonCards } from '../../ui/SkeletonCards';
import { usePrintersViewModel } from '../../viewmodels/printers/usePrintersViewModel';
import { AddByIpSheet } from './AddByIpSheet';
import { PrintRunDialog } from './PrintRunDialog';
import { PrinterFormSheet } from './PrinterFormSheet';
import { SavedPrinterCard } from './SavedPrinterCard';
import { ScanProgress } from './ScanProgress';
import { ScanResults } from './ScanResults';
import { UnreadablePrinters } from './UnreadablePrinters';

type Props = NativeStackScreenProps<RouteParams, 'Printers'>;

export function PrintersScreen({ route }: Props) {
  const { t } = useTranslation();
  const viewModel = usePrintersViewModel(route.params);
  const { status, printers, scan, testPage, formSource } = viewModel;

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        title={t('printers.title')}
        onBack={viewModel.goBack}
      >
        <ScanProgress scan={scan} />
      </ScreenHeader>
      <ScrollContent>
        {status === 'pending' && <SkeletonCards />}
        {status === 'error' && (
          <UnreadablePrinters
            onRetry={viewModel.reload}
            onReset={viewModel.resetPrinters}
          />
        )}
        {status === 'success' &&
          printers.length === 0 &&
          scan.status === 'idle' && (
            <EmptyList
              icon="printer"
              title={t('printers.list.emptyTitle')}
              message={t('printers.list.emptyMessage')}
            />
          )}
        <ScanResults
          scan={scan}
          hosts={viewModel.unsavedHosts}
          onSelectHost={viewModel.addHost}
          onOpenSettings={viewModel.openPhoneSettings}
        />
        {printers.length > 0 && (
          <SectionTitle title={t('printers.list.saved')} />
        )}
        {printers.map(printer => (
          <SavedPrinterCard
            key={printer.id}
            printer={printer}
            isOnline={viewModel.isPrinterOnline(printer)}
            onEdit={() => viewModel.editPrinter(printer)}
            onTestPage={() => viewModel.printTestPage(printer)}
          />
        ))}
      </ScrollContent>
      {status === 'success' && (
        <ActionBar>
          <Button
            variant="secondary"
            label={t('printers.addByIp.title')}
            onPress={() => viewModel.setIsAddingByIp(true)}
          />
          <Button
            icon="search"
            label={t('printers.scan.start')}
            busy={scan.status === 'scanning'}
            onPress={scan.start}
          />
        </ActionBar>
      )}

      {viewModel.isAddingByIp && (
        <AddByIpSheet
          onHost={viewModel.addHost}
          onClose={() => viewModel.setIsAddingByIp(false)}
        />
      )}
      {formSource && (
        <PrinterFormSheet
          source={formSource}
          onSaved={viewModel.finishSaving}
          onClose={viewModel.closeForm}
        />
      )}
      <OptionDialog
        visible={testPage.paperOptions.length > 0}
        title={t('printers.testPage.choosePaper')}
        options={testPage.paperOptions}
        selectedValue={null}
        onSelect={testPage.selectPaper}
        onClose={testPage.closePaperOptions}
      />
      <PrintRunDialog run={testPage.run} />
    </Screen>
  );
}
