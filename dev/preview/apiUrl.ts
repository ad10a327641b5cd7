/** The `apiUrl` query parameter, or the address that dev/servePreview.ts wrote into the page. */
export const API_URL =
  new URLSearchParams(window.location.search).get('apiUrl') ??
  (document.documentElement.dataset.apiUrl as string);
