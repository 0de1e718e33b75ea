import type { ScreenProps } from '../../navigation/routes';

export function ImportScreen(_props: ScreenProps<'Import'>) {
  return null;
}
