export type ServerUrlResult =
  { serverUrl: string } | { problem: 'invalid' | 'httpsRequired' };

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)\/*$/;

/** Normalizes a typed address to an origin. The scheme defaults to HTTPS. */
export function parseServerUrl(
  address: string,
  allowsHttp: boolean,
): ServerUrlResult {
  const match = ADDRESS_PATTERN.exec(address.trim().toLowerCase());
  if (!match) {
    return { problem: 'invalid' };
  }
  const [, scheme = 'https', hostAndPort] = match;
  if (scheme === 'http' && !allowsHttp) {
    return { problem: 'httpsRequired' };
  }
  return { serverUrl: `${scheme}://${hostAndPort}` };
}
