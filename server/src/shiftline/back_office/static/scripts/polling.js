// Refreshes the `data-poll` element, and reloads the page once the server no longer sends one.

const POLL_INTERVAL_MS = 1000;

async function refreshProgress() {
  // A failed request is retried at the next interval.
  const response = await fetch(location.href).catch(() => null);
  if (response && response.status < 500) {
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    const element = page.querySelector('[data-poll]');
    if (!element) {
      location.reload();
      return;
    }
    document.querySelector('[data-poll]').replaceWith(element);
  }
  setTimeout(refreshProgress, POLL_INTERVAL_MS);
}

setTimeout(refreshProgress, POLL_INTERVAL_MS / 2);
