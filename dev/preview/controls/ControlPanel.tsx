import { PhoneControls } from './PhoneControls';
import { ServerClockControls } from './ServerClockControls';
import { TestLogins } from './TestLogins';

export function ControlPanel() {
  return (
    <>
      <TestLogins />
      <PhoneControls />
      <ServerClockControls />
    </>
  );
}
