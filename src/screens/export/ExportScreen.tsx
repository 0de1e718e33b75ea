import type { ScreenProps } from '../../navigation/routes';

export function ExportScreen(_props: ScreenProps<'Export'>) {
  return null;
}
