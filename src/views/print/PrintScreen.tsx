import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { cornerRadii } from '../../ui/tokens';
import { usePrintViewModel } from '../../viewmodels/print/usePrintViewModel';
import { usePrintJobViewModel } from '../../viewmodels/printers/usePrintJobViewModel';
import { PrintRunDialog } from '../printers/PrintRunDialog';
import { PrinterRows } from '../printers/PrinterRows';
import { PreviewPanel, PreviewSkeleton } from './PreviewPanel';
import { TemplateDialog } from './TemplateDialog';

type Props = NativeStackScreenProps<RouteParams, 'Print'>;

export function PrintScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const viewModel = usePrintViewModel(route.params);
  const { query, selectedEntry, template, document } = viewModel;
  const printJob = usePrintJobViewModel({ template, document });

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        title={t('common.print')}
        onBack={navigation.goBack}
      />
      <RemoteContent
        query={query}
        skeleton={
          <>
            <PreviewSkeleton />
            <Skeleton height={180} radius={cornerRadii.card} />
          </>
        }
      >
        {() =>
          selectedEntry ? (
            <>
              <PreviewPanel
                viewModel={viewModel}
                record={selectedEntry.record}
              />
              {printJob.isClipped && (
                <Notice tone="warning" text={t('printers.job.clipped')} />
              )}
              <Card>
                <ListRow
                  icon="layout"
                  caption={t('print.template')}
                  title={selectedEntry.record.name}
                  onPress={viewModel.openTemplateChoice}
                />
                {template && <PrinterRows viewModel={printJob} />}
              </Card>
            </>
          ) : (
            <EmptyList
              icon="layout"
              title={t('print.noTemplatesTitle')}
              message={t('print.noTemplatesMessage')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )
        }
      </RemoteContent>
      {query.data && selectedEntry && (
        <ActionBar>
          <Button
            variant="secondary"
            icon="share"
            label={t('print.export')}
            busy={viewModel.isExporting}
            disabled={!viewModel.layout}
            onPress={viewModel.exportDocument}
          />
          <Button
            icon="printer"
            label={t('common.print')}
            disabled={!viewModel.layout || !printJob.canPrint}
            onPress={printJob.print}
          />
        </ActionBar>
      )}
      <TemplateDialog viewModel={viewModel} />
      <PrintRunDialog
        run={printJob.run}
        exportAction={{
          label: t('print.export'),
          onPress: viewModel.exportDocument,
        }}
      />
    </Screen>
  );
}
