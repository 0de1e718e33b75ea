/** The keyboard and the placeholder of an input for the sync server's address. */
export const SERVER_URL_INPUT_PROPS = {
  placeholder: 'https://sync.example.com',
  inputMode: 'url',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** Returns `serverUrl` without the default scheme. An insecure address keeps its `http://`. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
