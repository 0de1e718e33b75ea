import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { Button, Row, Section, SkeletonRows, Tag } from '../../components/ui';
import { Contact, formatDisplayName } from '../../domain/contact';
import type { DuplicatePair } from '../../domain/duplicates/DuplicateFinder';
import type { MatchKind } from '../../domain/duplicates/matchKeys';
import { findPreferredMethod } from '../../domain/method';
import { joinParts } from '../../domain/text';
import { createThemedStyles } from '../../theme';
import { useContactPair } from './useContactPair';

const REASON_TAGS: Record<MatchKind, { label: string; tintIndex: number }> = {
  name: { label: 'Same name', tintIndex: 0 },
  phone: { label: 'Same phone', tintIndex: 1 },
  email: { label: 'Same e-mail', tintIndex: 4 },
};

interface PairCardProps {
  pair: DuplicatePair;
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

export function PairCard({ pair, onMerge, onDismiss }: PairCardProps) {
  const styles = useStyles();
  const contacts = useContactPair(pair.contactIds).data;
  return (
    <Section>
      <View>
        <View style={styles.reasons}>
          {pair.reasons.map(reason => (
            <Tag key={reason} {...REASON_TAGS[reason]} />
          ))}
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
