import { LinkControls } from './LinkControls';
import { PhoneControls } from './PhoneControls';
import { PrinterControls } from './PrinterControls';
import { ServerClockControls } from './ServerClockControls';
import { TestLogins } from './TestLogins';

export function ControlPanel() {
  return (
    <>
      <TestLogins />
      <PhoneControls />
      <ServerClockControls />
      <LinkControls />
      <PrinterControls />
    </>
  );
}
