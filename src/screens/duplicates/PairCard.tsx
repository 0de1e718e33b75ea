import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { Button, Row, Section, SkeletonRows, Tag } from '../../components/ui';
import { Contact, formatDisplayName } from '../../domain/contact';
import type { DuplicatePair } from '../../domain/duplicates/DuplicateFinder';
import type { MatchKind } from '../../domain/duplicates/matchKeys';
import { isConflicting, MergeField } from '../../domain/duplicates/mergeFields';
import { findPreferredMethod } from '../../domain/method';
import { joinParts } from '../../domain/text';
import { createThemedStyles } from '../../theme';
import { useContactPair } from './useContactPair';

const REASON_TAGS: Record<MatchKind, { label: string; tintIndex: number }> = {
  name: { label: 'Same name', tintIndex: 0 },
  phone: { label: 'Same phone', tintIndex: 1 },
  email: { label: 'Same e-mail', tintIndex: 4 },
};

const CONFLICT_TINT_INDEX = 2;

interface PairCardProps {
  pair: DuplicatePair;
  fields: MergeField[];
  onMerge(): void;
  onDismiss(): void;
}

function describeContact(contact: Contact): string {
  return joinParts(
    [
      contact.company === formatDisplayName(contact) ? '' : contact.company,
      findPreferredMethod(contact.methods, 'phone')?.value ?? '',
      findPreferredMethod(contact.methods, 'email')?.value ?? '',
    ],
    ' · ',
  );
}

/** Names the fields that keep the pair from being an exact match; null when there are none. */
function describeConflicts(
  fields: MergeField[],
  [first, second]: Contact[],
): string | null {
  const labels = fields
    .filter(field => second && isConflicting(field, first, second))
    .map(field => field.label);
  if (labels.length > 1) {
    return `${labels.length} fields differ`;
  }
  return labels.length === 1 ? `${labels[0]} differs` : null;
}

export function PairCard({ pair, fields, onMerge, onDismiss }: PairCardProps) {
  const styles = useStyles();
  const contacts = useContactPair(pair.contactIds).data;
  const conflictText = describeConflicts(fields, contacts ?? []);
  return (
    <Section>
      <View>
        <View style={styles.reasons}>
          {pair.reasons.map(reason => (
            <Tag key={reason} {...REASON_TAGS[reason]} />
          ))}
          {conflictText && (
            <Tag label={conflictText} tintIndex={CONFLICT_TINT_INDEX} />
          )}
        </View>
        {contacts?.map(contact => (
          <Row
            key={contact.id}
            variant="prominent"
            title={formatDisplayName(contact)}
            subtitle={describeContact(contact)}
            leading={<ContactAvatar contact={contact} />}
          />
        )) ?? <SkeletonRows rowCount={2} />}
      </View>
      <View style={styles.actions}>
        <Button
          variant="plain"
          size="small"
          label="Not duplicates"
          onPress={onDismiss}
        />
        <Button
          variant="tinted"
          size="small"
          icon="call-merge"
          label="Merge…"
          onPress={onMerge}
        />
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: sizes.rowPadding,
    paddingTop: spacing.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
