import type { ScreenProps } from '../../navigation/routes';

export function DuplicatesScreen(_props: ScreenProps<'Duplicates'>) {
  return null;
}
