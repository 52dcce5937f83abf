const SERVER_ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Converts a typed address to a base URL, or to null if it is none. The default scheme is https. */
export function parseServerUrl(address: string): string | null {
  const [, scheme = 'https', host, path] = SERVER_ADDRESS_PATTERN.exec(address.trim()) ?? [];
  return host ? `${scheme}://${host}`.toLowerCase() + path : null;
}

/** Omits `https://`. An unencrypted address keeps its scheme, so that it stands out. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
