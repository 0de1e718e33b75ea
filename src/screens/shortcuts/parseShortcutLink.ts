export type Shortcut =
  | { action: 'openContact'; contactId: string }
  | { action: 'findContacts'; searchText: string }
  | { action: 'createContact' };

const LINK_PATTERN = /^kithbook:\/\/([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;
const MAX_LINK_LENGTH = 2048;

function getSearchText(query: string): string {
  const encodedText = /(?:^|&)q=([^&]*)/.exec(query)?.[1] ?? '';
  return decodeURIComponent(encodedText.replace(/\+/g, ' ')).trim();
}

function createShortcut(path: string, query: string): Shortcut | null {
  const contactId = /^contact\/([^/]+)$/.exec(path)?.[1];
  if (contactId) {
    return { action: 'openContact', contactId: decodeURIComponent(contactId) };
  }
  if (path === 'find') {
    return { action: 'findContacts', searchText: getSearchText(query) };
  }
  return path === 'new-contact' ? { action: 'createContact' } : null;
}

/** Returns null for a link that is unknown, malformed or too long. Any app or web page can send one. */
export function parseShortcutLink(link: string): Shortcut | null {
  const match = link.length <= MAX_LINK_LENGTH && LINK_PATTERN.exec(link);
  try {
    return match ? createShortcut(match[1], match[2] ?? '') : null;
  } catch {
    // decodeURIComponent throws on invalid percent-encoding.
    return null;
  }
}
