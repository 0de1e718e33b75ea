/** The `localStorage` key that overrides the default sync server for one browser profile. */
export const SERVER_URL_STORAGE_KEY = 'kithbook.defaultServerUrl';

/** The query parameter that holds the `kithbook://` link of a cold start. */
export const INITIAL_LINK_PARAMETER = 'link';

/** The `window` event whose `detail` is a link that arrives while the app runs. */
export const LINK_EVENT_NAME = 'kithbook-link';
