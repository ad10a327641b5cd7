import { useEffect, useReducer } from 'react';
import type { SimulatedPrinter } from '../../printerSimulator/simulatedPrinter';
import {
  setWifiState,
  simulatedPrinters,
  type WifiState,
} from '../standIns/simulatedLan';
import { PrintoutView } from './PrintoutView';

/** "Change IP" moves a printer between its own address and the one whose host number is higher by this offset. */
const HOST_NUMBER_OFFSET = 100;

export function PrinterControls() {
  return (
    <>
      <section>
        <h2>Printer network</h2>
        <label>
          Wi-Fi
          <select
            onChange={event => setWifiState(event.target.value as WifiState)}
          >
            <option value="connected">Connected</option>
            <option value="largeSubnet">Connected to a /16</option>
            <option value="permissionDenied">Local network denied</option>
            <option value="disconnected">Off</option>
          </select>
        </label>
      </section>
      {Object.values(simulatedPrinters).map(printer => (
        <PrinterPanel key={printer.name} printer={printer} />
      ))}
    </>
  );
}

function PrinterPanel({ printer }: { printer: SimulatedPrinter }) {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    printer.onChange = forceRender;
  }, [printer]);

  function changeIp() {
    const ip = printer.ip.replace(/\d+$/, hostNumber =>
      String(
        (Number(hostNumber) + HOST_NUMBER_OFFSET) % (2 * HOST_NUMBER_OFFSET),
      ),
    );
    printer.update({ ip });
  }

  return (
    <section aria-label={printer.name}>
      <div className="row">
        <h2>{printer.name}</h2>
        <span>{printer.ip}</span>
      </div>
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={printer.isPoweredOn}
            onChange={event =>
              printer.update({ isPoweredOn: event.target.checked })
            }
          />
          Power
        </label>
        <select
          aria-label="Condition"
          value={printer.fault ?? ''}
          onChange={event =>
            printer.update({
              fault: (event.target.value || null) as SimulatedPrinter['fault'],
            })
          }
        >
          <option value="">Ready</option>
          <option value="outOfPaper">Out of paper</option>
          <option value="coverOpen">Cover open</option>
        </select>
        <button onClick={changeIp}>Change IP</button>
      </div>
      <div className="printouts">
        {printer.printouts.length === 0 && 'Nothing printed'}
        {printer.printouts
          .map((printout, index) => (
            <PrintoutView key={index} printout={printout} />
          ))
          .reverse()}
      </div>
    </section>
  );
}
