// Hermes has no complete `URL`. The pattern admits no credentials, query or fragment.
const SERVER_URL_PATTERN =
  /^(https?:\/\/(?:[a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/?$/i;
const MAX_URL_LENGTH = 300;

/** Returns `text` as a base URL without a trailing slash, or null when it is none. The default scheme is https. */
export function parseServerUrl(text: string): string | null {
  const address = text.trim();
  if (address.length > MAX_URL_LENGTH) {
    return null;
  }
  const match = SERVER_URL_PATTERN.exec(
    address.includes('://') ? address : `https://${address}`,
  );
  return match && match[1].toLowerCase() + match[2];
}

export function getLiveUpdatesUrl(serverUrl: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}/sync/live`;
}
