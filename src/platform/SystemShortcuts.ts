export interface ShortcutContact {
  id: string;
  name: string;
  subtitle: string;
}

export interface SystemShortcuts {
  /** Replaces the contacts that the system's "Open contact" shortcut offers. */
  publishContacts(contacts: ShortcutContact[]): Promise<void>;
}
