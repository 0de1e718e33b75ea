import type { ScreenProps } from '../../navigation/routes';

export function CustomFieldsScreen(_props: ScreenProps<'CustomFields'>) {
  return null;
}
