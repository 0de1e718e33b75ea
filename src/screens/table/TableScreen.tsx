import { useLayoutEffect } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ListWorkspace } from './ListWorkspace';

/** A list's table. Switching to another list starts afresh, with that list's layout and rows. */
export function TableScreen(props: ScreenProps<'Table'>) {
  const { navigation } = props;
  // A swipe across the table scrolls its columns, so iOS goes back only from the edge.
  useLayoutEffect(
    () => navigation.setOptions({ fullScreenGestureEnabled: false }),
    [navigation],
  );
  return <ListWorkspace key={props.route.params.listId} {...props} />;
}
