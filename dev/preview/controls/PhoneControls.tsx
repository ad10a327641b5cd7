import { useSyncExternalStore } from 'react';
import {
  getPhoneSettings,
  subscribeToPhoneSettings,
  updatePhoneSettings,
  type PhoneSettings,
} from '../phoneSettings';

type SelectProps<Name extends keyof PhoneSettings> = {
  label: string;
  name: Name;
  optionLabels: Record<PhoneSettings[Name] & string, string>;
};

function SettingSelect<Name extends keyof PhoneSettings>({
  label,
  name,
  optionLabels,
}: SelectProps<Name>) {
  return (
    <label>
      {label}
      <select
        value={String(getPhoneSettings()[name])}
        onChange={event => updatePhoneSettings({ [name]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PhoneControls() {
  const settings = useSyncExternalStore(
    subscribeToPhoneSettings,
    getPhoneSettings,
  );

  return (
    <section>
      <h2>Phone</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={settings.isOffline}
          onChange={event =>
            updatePhoneSettings({ isOffline: event.target.checked })
          }
        />
      </label>
      <label>
        Text size ×{settings.fontScale}
        <input
          type="range"
          min={1}
          max={2}
          step={0.1}
          value={settings.fontScale}
          onChange={event =>
            updatePhoneSettings({ fontScale: event.target.valueAsNumber })
          }
        />
      </label>
      <SettingSelect
        label="Biometric result"
        name="biometricResult"
        optionLabels={{
          success: 'Recognised',
          failed: 'Not recognised',
          cancelled: 'Cancelled',
          lockedOut: 'Locked out',
          notEnrolled: 'Not set up',
        }}
      />
      <SettingSelect
        label="Location permission"
        name="locationPermission"
        optionLabels={{
          granted: 'Granted',
          denied: 'Denied',
          noResponse: 'Granted, no position fix',
        }}
      />
      <button onClick={() => location.reload()}>Restart the app</button>
    </section>
  );
}
