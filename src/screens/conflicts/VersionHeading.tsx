import { Text } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { RecordVersion } from '../../domain/conflicts/conflict';
import { formatDateTime } from '../../domain/locale';

interface VersionHeadingProps {
  version: RecordVersion;
  isCurrent?: boolean;
}

/** Names a version, with the device and the time of its edit. */
export function VersionHeading({ version, isCurrent }: VersionHeadingProps) {
  const { deviceId, adapters } = useServices();
  const isValidTime = !Number.isNaN(new Date(version.updatedAt).getTime());
  return (
    <>
      <Text
        variant="bodySmall"
        weight="semibold"
        color={isCurrent ? 'accent' : 'warning'}
      >
        {isCurrent ? 'Current' : 'Overwritten'}
      </Text>
      <Text variant="caption" color="muted">
        {version.deviceId === deviceId ? 'This device' : 'Another device'}
        {isValidTime &&
          `\n${formatDateTime(version.updatedAt, adapters.locale)}`}
      </Text>
    </>
  );
}
