import type { ScreenProps } from '../../navigation/routes';
import { ListWorkspace } from './ListWorkspace';

/** A list's table. Switching to another list starts afresh, with that list's layout and rows. */
export function TableScreen(props: ScreenProps<'Table'>) {
  return <ListWorkspace key={props.route.params.listId} {...props} />;
}
