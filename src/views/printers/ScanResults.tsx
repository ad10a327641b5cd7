import { useTranslation } from '../../i18n';
import type { DiscoveredHost } from '../../printing/discovery/scanNetwork';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import type { IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { SectionTitle } from '../../ui/SectionTitle';
import { SkeletonCards } from '../../ui/SkeletonCards';
import type { PrinterScan } from '../../viewmodels/printers/usePrinterScan';
import { PrinterSummary } from './PrinterSummary';

const FAILURE_ICONS = {
  noWifi: 'wifi-off',
  permissionDenied: 'lock',
  failed: 'alert-circle',
} satisfies Record<string, IconName>;

type Props = {
  scan: PrinterScan;
  /** The found hosts that are not saved yet. */
  hosts: DiscoveredHost[];
  onSelectHost: (host: DiscoveredHost) => void;
  onOpenSettings: () => void;
};

export function ScanResults({
  scan,
  hosts,
  onSelectHost,
  onOpenSettings,
}: Props) {
  const { t } = useTranslation();
  const { status, limitedCidr } = scan;

  if (status === 'idle') {
    return null;
  }
  if (
    status === 'noWifi' ||
    status === 'permissionDenied' ||
    status === 'failed'
  ) {
    const settingsAction = {
      label: t('printers.scan.openSettings'),
      onPress: onOpenSettings,
    };
    return (
      <EmptyList
        icon={FAILURE_ICONS[status]}
        tone="warning"
        title={t(`printers.scan.${status}Title`)}
        message={t(`printers.scan.${status}Message`)}
        action={status === 'permissionDenied' ? settingsAction : undefined}
      />
    );
  }

  const isEmpty = scan.hosts.length === 0;
  return (
    <>
      {limitedCidr && (
        <Notice
          tone="active"
          text={t('printers.scan.limited', { cidr: limitedCidr })}
        />
      )}
      {isEmpty && status === 'scanning' && <SkeletonCards />}
      {isEmpty && status !== 'scanning' && (
        <EmptyList
          icon="search"
          title={t('printers.scan.nothingTitle')}
          message={t('printers.scan.nothingMessage')}
        />
      )}
      {hosts.length > 0 && <SectionTitle title={t('printers.list.found')} />}
      {hosts.map(host => (
        <Card key={host.ip} onPress={() => onSelectHost(host)}>
          <PrinterSummary
            name={host.guess.modelName ?? t('printers.list.unknownDevice')}
            ip={host.ip}
            macAddresses={host.identity.macAddresses ?? []}
            type={host.guess.type}
            isUnsupported={host.guess.isUnsupported}
          />
        </Card>
      ))}
    </>
  );
}
