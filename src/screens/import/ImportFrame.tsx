import { Screen, ScreenProps } from '../../components/ui';

/** The frame that every step of the Import screen shares. */
export function ImportFrame(props: ScreenProps) {
  return <Screen title="Import" dialogSize="medium" {...props} />;
}
