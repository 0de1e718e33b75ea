import type { Unsubscribe } from '../../platform/Network';
import { getShortcutContacts } from '../../repositories/ShortcutRepository';
import type { Services } from '../../services/Services';

const MAX_PUBLISHED_CONTACTS = 25_000;
/** A desktop window rarely enters the background, so an idle period publishes too. */
const IDLE_DELAY_MS = 60_000;

/**
 * Keeps the system's "Open contact" shortcut current. The work waits until the user leaves the app or
 * stops editing, so it never competes with startup, typing or an import.
 */
export function startPublishingShortcutContacts({
  adapters,
  database,
  records,
}: Services): Unsubscribe {
  /** Defined while there is a change to publish. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishContacts() {
    clearTimeout(timer);
    timer = undefined;
    getShortcutContacts(database, MAX_PUBLISHED_CONTACTS)
      .then(contacts => adapters.shortcuts.publishContacts(contacts))
      // The previous contacts stay published, and the next change or start tries again.
      .catch(() => undefined);
  }

  function schedulePublishing() {
    clearTimeout(timer);
    timer = setTimeout(publishContacts, IDLE_DELAY_MS);
  }

  schedulePublishing();
  const unsubscribeFromCommits = records.subscribe(({ changedTypes }) => {
    if (changedTypes.has('contact') || changedTypes.has('contact_list')) {
      schedulePublishing();
    }
  });
  const unsubscribeFromLifecycle = adapters.lifecycle.subscribe(
    isForeground => {
      if (!isForeground && timer !== undefined) {
        publishContacts();
      }
    },
  );

  return () => {
    clearTimeout(timer);
    unsubscribeFromCommits();
    unsubscribeFromLifecycle();
  };
}
