import type { ScreenProps } from '../../navigation/routes';

export function ListsScreen(_props: ScreenProps<'Lists'>) {
  return null;
}
