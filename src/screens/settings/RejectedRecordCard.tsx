import { View } from 'react-native';
import { describeRecord } from '../../components/sync/describeRecord';
import { RecordOwnerRow } from '../../components/sync/RecordOwnerRow';
import { Icon, Section, Text } from '../../components/ui';
import type { RecordOwner } from '../../repositories/RecordOwnerRepository';
import type {
  RecordRejection,
  RejectedRecord,
} from '../../repositories/sync/PendingRepository';
import { createThemedStyles } from '../../theme';

const REASONS: Record<RecordRejection['code'], string> = {
  record_too_large:
    'It’s too large for the server. Shorten it, and it syncs by itself.',
  invalid_record:
    'The server couldn’t accept it. Edit and save it to send it again.',
};

interface RejectedRecordCardProps {
  record: RejectedRecord;
  owner: RecordOwner;
}

export function RejectedRecordCard({ record, owner }: RejectedRecordCardProps) {
  const styles = useStyles();
  return (
    <Section>
      <RecordOwnerRow owner={owner} recordType={record.type} />
      <View style={styles.reason}>
        <Icon name="alert-outline" color="warning" />
        <View style={styles.texts}>
          <Text weight="medium">
            {describeRecord(record.type, record.payload)}
          </Text>
          <Text variant="bodySmall" color="secondary">
            {REASONS[record.rejection.code]}
          </Text>
          <Text variant="caption" color="muted" selectable>
            The server said: {record.rejection.message}
          </Text>
        </View>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  reason: { flexDirection: 'row', gap: spacing.md, padding: sizes.rowPadding },
  texts: { flex: 1, gap: spacing.xs },
}));
