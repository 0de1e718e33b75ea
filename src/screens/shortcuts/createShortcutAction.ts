import {
  CommonActions,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import dropRightWhile from 'lodash/dropRightWhile';
import isEqual from 'lodash/isEqual';
import last from 'lodash/last';
import type { Shortcut } from './parseShortcutLink';

/** The routes that hold no draft and run no task, so a shortcut may close them. */
const BROWSING_ROUTES = ['Lists', 'Table', 'ContactCard'];

function createResetAction(...routes: { name: string; params: object }[]) {
  return CommonActions.reset({
    index: routes.length,
    routes: [{ name: 'Lists' }, ...routes],
  });
}

/** Returns the action that shows `shortcut` above any route that could hold unsaved work. */
export function createShortcutAction(
  shortcut: Shortcut,
  listId: string,
  state: NavigationState,
): NavigationAction {
  const keptRoutes = dropRightWhile(state.routes, ({ name }) =>
    BROWSING_ROUTES.includes(name),
  );
  const taskRoute = last(keptRoutes);

  switch (shortcut.action) {
    case 'openContact': {
      const params = { listId, contactId: shortcut.contactId };
      return taskRoute
        ? StackActions.push('ContactCard', params)
        : createResetAction({ name: 'Table', params });
    }
    case 'findContacts': {
      const params = { listId, shouldFocusSearch: true };
      return taskRoute
        ? StackActions.push('Table', params)
        : createResetAction({ name: 'Table', params });
    }
    case 'createContact': {
      const params = { listId };
      // A list has one draft of a new contact, which a second editor would duplicate.
      if (
        taskRoute?.name === 'ContactEditor' &&
        isEqual(taskRoute.params, params)
      ) {
        const index = keptRoutes.length - 1;
        return CommonActions.reset({ ...state, index, routes: keptRoutes });
      }
      return taskRoute
        ? StackActions.push('ContactEditor', params)
        : createResetAction(
            { name: 'Table', params },
            { name: 'ContactEditor', params },
          );
    }
  }
}
