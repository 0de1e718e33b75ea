import type { ScreenProps } from '../../navigation/routes';

export function LabelsScreen(_props: ScreenProps<'Labels'>) {
  return null;
}
