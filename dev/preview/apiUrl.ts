/** Written into the page by dev/servePreview.ts. */
export const API_URL = document.documentElement.dataset.apiUrl as string;
