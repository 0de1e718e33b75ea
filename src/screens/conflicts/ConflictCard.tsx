import { View } from 'react-native';
import { describeRecord } from '../../components/sync/describeRecord';
import { RecordOwnerRow } from '../../components/sync/RecordOwnerRow';
import { Button, Section, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { Conflict, isComparable } from '../../domain/conflicts/conflict';
import { listDifferences } from '../../domain/conflicts/differences';
import type { Task } from '../../hooks/useTask';
import { createThemedStyles } from '../../theme';
import { DifferenceRow } from './DifferenceRow';
import { IncomparableVersion } from './IncomparableVersion';
import { useConflictActions } from './useConflictActions';
import type { ConflictEntry } from './useConflicts';
import { VersionColumns } from './VersionColumns';
import { VersionHeading } from './VersionHeading';

function getRestoreLabel(conflict: Conflict, differenceCount: number): string {
  if (conflict.overwritten.payload === null) {
    return 'Delete again';
  }
  if (conflict.current?.payload === null) {
    return 'Bring back';
  }
  return differenceCount > 1 ? 'Take back all' : 'Take back';
}

interface ConflictCardProps {
  entry: ConflictEntry;
  task: Task;
}

/** One overwritten edit beside the current version. The first card of a contact or list names it. */
export function ConflictCard({ entry, task }: ConflictCardProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { conflict, owner, customFields, schema } = entry;
  const { recordType, current, overwritten } = conflict;
  const { restore, dismiss } = useConflictActions(conflict, task);
  const comparable = isComparable(conflict) ? conflict : null;
  const differences = comparable
    ? listDifferences(comparable, customFields)
    : [];
  const restorable = differences.filter(({ isRestorable }) => isRestorable);
  return (
    <Section style={owner && styles.firstOfOwner}>
      {owner && <RecordOwnerRow owner={owner} />}
      <View>
        <Text role="heading" weight="medium" style={styles.title}>
          {describeRecord(recordType, current?.payload ?? overwritten.payload)}
        </Text>
        {comparable ? (
          <>
            <VersionColumns
              hasFill={false}
              current={
                <VersionHeading version={comparable.current} isCurrent />
              }
              overwritten={<VersionHeading version={overwritten} />}
            />
            {differences.map(difference => (
              <DifferenceRow
                key={difference.key}
                conflict={comparable}
                difference={difference}
                context={{ customFields, schema, locale }}
                onRestore={
                  restorable.length > 1
                    ? () => restore(comparable, [difference])
                    : undefined
                }
              />
            ))}
            {differences.length === 0 && (
              <Text variant="bodySmall" color="muted" style={styles.title}>
                Both versions now say the same.
              </Text>
            )}
          </>
        ) : (
          <IncomparableVersion conflict={conflict} />
        )}
        <View style={styles.actions}>
          <Button
            variant="plain"
            size="small"
            label="Dismiss"
            onPress={dismiss}
          />
          {comparable && restorable.length > 0 && (
            <Button
              variant="tinted"
              size="small"
              icon="undo-variant"
              label={getRestoreLabel(conflict, restorable.length)}
              onPress={() => restore(comparable, restorable)}
            />
          )}
        </View>
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  firstOfOwner: { marginTop: spacing.sm },
  title: {
    paddingHorizontal: sizes.rowPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.sm,
  },
}));
