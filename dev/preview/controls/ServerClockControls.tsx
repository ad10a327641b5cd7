import { focusManager } from '@tanstack/react-query';
import { useState } from 'react';
import { API_URL } from '../apiUrl';

async function setServerTime(now: string | null): Promise<void> {
  await fetch(`${API_URL}/dev/clock`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ now }),
  });
  // The app refetches, as it does on a return to the foreground.
  focusManager.onFocus();
}

export function ServerClockControls() {
  const [localTime, setLocalTime] = useState('');

  return (
    <section>
      <h2>Server time</h2>
      <label>
        Time in Taipei
        <input
          type="datetime-local"
          value={localTime}
          onChange={event => setLocalTime(event.target.value)}
        />
      </label>
      <button
        disabled={!localTime}
        onClick={() => setServerTime(`${localTime}:00+08:00`)}
      >
        Set server time
      </button>
      <button onClick={() => setServerTime(null)}>Use the real time</button>
    </section>
  );
}
