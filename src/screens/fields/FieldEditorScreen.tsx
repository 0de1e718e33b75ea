import type { ScreenProps } from '../../navigation/routes';

export function FieldEditorScreen(_props: ScreenProps<'FieldEditor'>) {
  return null;
}
