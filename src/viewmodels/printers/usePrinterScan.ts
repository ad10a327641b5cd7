import { useEffect, useRef, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { getScanRange } from '../../printing/discovery/ipv4';
import {
  scanNetwork,
  type DiscoveredHost,
  type ScanOutcome,
} from '../../printing/discovery/scanNetwork';

/** Progress is rounded to this many steps, so that a scan renders 50 times and not once a probe. */
const PROGRESS_STEP_COUNT = 50;

export type ScanStatus =
  'idle' | 'scanning' | 'noWifi' | 'failed' | ScanOutcome;

export type PrinterScan = ReturnType<typeof usePrinterScan>;

/** `onEnd` receives the hosts that a finished or stopped scan found. */
export function usePrinterScan(
  onEnd: (hosts: DiscoveredHost[]) => Promise<void>,
) {
  const { networkMonitor, tcpConnector, udpSocketFactory } = useDependencies();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [hosts, setHosts] = useState<DiscoveredHost[]>([]);
  const [fraction, setFraction] = useState(0);
  const [limitedCidr, setLimitedCidr] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runScan(signal: AbortSignal): Promise<ScanStatus> {
    const localNetwork = await networkMonitor.getLocalNetwork();
    if (!localNetwork) {
      return 'noWifi';
    }
    const range = getScanRange(localNetwork);
    setLimitedCidr(range.isLimited ? range.cidr : null);
    let foundHosts: DiscoveredHost[] = [];
    const outcome = await scanNetwork(range, {
      tcpConnector,
      udpSocketFactory,
      signal,
      onHosts: currentHosts => {
        foundHosts = currentHosts;
        setHosts(currentHosts);
      },
      onProgress: value =>
        setFraction(
          Math.round(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
        ),
    });
    await onEnd(foundHosts);
    return outcome;
  }

  async function start(): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setStatus('scanning');
    setHosts([]);
    setFraction(0);
    setLimitedCidr(null);
    const finalStatus = await runScan(controller.signal).catch(
      () => 'failed' as const,
    );
    if (!controller.signal.aborted) {
      setStatus(finalStatus);
      // Ends the probes that a failure left running.
      controller.abort();
    }
  }

  function stop(): void {
    controllerRef.current?.abort();
    setStatus(current => (current === 'scanning' ? 'stopped' : current));
  }

  return { status, hosts, fraction, limitedCidr, start, stop };
}
