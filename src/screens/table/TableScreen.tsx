import type { ScreenProps } from '../../navigation/routes';

export function TableScreen(_props: ScreenProps<'Table'>) {
  return null;
}
