import type { ScreenProps } from '../../navigation/routes';

export function ConflictsScreen(_props: ScreenProps<'Conflicts'>) {
  return null;
}
