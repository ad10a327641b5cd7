import { useState } from 'react';
import { openLink } from '../standIns/simulatedLinkSource';

export function LinkControls() {
  const [url, setUrl] = useState('shiftline://orders/');

  return (
    <section>
      <h2>Incoming link</h2>
      <label>
        URL
        <input value={url} onChange={event => setUrl(event.target.value)} />
      </label>
      <button onClick={() => openLink(url)}>Open the link</button>
    </section>
  );
}
