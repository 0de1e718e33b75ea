import type { ScreenProps } from '../../navigation/routes';

export function ContactEditorScreen(_props: ScreenProps<'ContactEditor'>) {
  return null;
}
