import type { ScreenProps } from '../../navigation/routes';

export function AdvancedSearchScreen(_props: ScreenProps<'AdvancedSearch'>) {
  return null;
}
