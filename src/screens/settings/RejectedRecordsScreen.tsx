import type { ScreenProps } from '../../navigation/routes';

export function RejectedRecordsScreen(_props: ScreenProps<'RejectedRecords'>) {
  return null;
}
