import type { ScreenProps } from '../../navigation/routes';

export function RecentlyDeletedScreen(_props: ScreenProps<'RecentlyDeleted'>) {
  return null;
}
