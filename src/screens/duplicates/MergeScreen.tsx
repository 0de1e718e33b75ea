import type { ScreenProps } from '../../navigation/routes';

export function MergeScreen(_props: ScreenProps<'Merge'>) {
  return null;
}
