import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { Shortcut } from './parseShortcutLink';

/** The routes that hold no draft and run no task, so a shortcut may close them. */
const BROWSING_ROUTES = ['Lists', 'Table', 'ContactCard'];

/** Returns the action that shows `shortcut` above any route that could hold unsaved work. */
export function createShortcutAction(
  shortcut: Shortcut,
  listId: string,
  { routes }: NavigationState,
): NavigationAction {
  const isBrowsing = routes.every(({ name }) => BROWSING_ROUTES.includes(name));
  const resetTo = (...stack: { name: string; params: object }[]) =>
    CommonActions.reset({
      index: stack.length,
      routes: [{ name: 'Lists' }, ...stack],
    });

  switch (shortcut.action) {
    case 'openContact': {
      const params = { listId, contactId: shortcut.contactId };
      return isBrowsing
        ? resetTo({ name: 'Table', params })
        : StackActions.push('ContactCard', params);
    }
    case 'findContacts': {
      const params = { listId, shouldFocusSearch: true };
      return isBrowsing
        ? resetTo({ name: 'Table', params })
        : StackActions.push('Table', params);
    }
    case 'createContact': {
      const params = { listId };
      return isBrowsing
        ? resetTo({ name: 'Table', params }, { name: 'ContactEditor', params })
        : StackActions.push('ContactEditor', params);
    }
  }
}
