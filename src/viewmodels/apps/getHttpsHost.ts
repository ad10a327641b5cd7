// Browsers end the authority at a backslash too, and take the host after its last "@".
const HTTPS_HOST_PATTERN = /^https:\/\/(?:[^/\\?#]*@)?([^/\\?#@]+)/i;

/** Returns the host and port of `url`, or null unless it is an HTTPS URL. */
export function getHttpsHost(url: string): string | null {
  return HTTPS_HOST_PATTERN.exec(url)?.[1] ?? null;
}
