import type { ScreenProps } from '../../navigation/routes';

export function ContactCardScreen(_props: ScreenProps<'ContactCard'>) {
  return null;
}
