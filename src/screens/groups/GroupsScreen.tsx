import type { ScreenProps } from '../../navigation/routes';

export function GroupsScreen(_props: ScreenProps<'Groups'>) {
  return null;
}
