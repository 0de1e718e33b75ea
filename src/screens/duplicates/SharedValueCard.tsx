import { Button, Row, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { Contact, formatDisplayName } from '../../domain/contact';
import type { SharedValue } from '../../domain/duplicates/DuplicateFinder';
import {
  normalizePhone,
  parseMatchKey,
} from '../../domain/duplicates/matchKeys';
import { formatCount } from '../../domain/locale';
import { extractDigits } from '../../domain/text';
import { useContact } from '../../hooks/useContact';

const KIND_NOUNS = { name: 'name', phone: 'number', email: 'address' };

interface SharedValueCardProps {
  sharedValue: SharedValue;
  onShow(): void;
  onDismiss(): void;
}

/** Returns the shared value as `contact` spells it. */
function formatSharedValue(
  matchKey: string,
  contact: Contact | null | undefined,
): string {
  const { kind, value } = parseMatchKey(matchKey);
  if (contact && kind === 'name') {
    return formatDisplayName(contact);
  }
  return (
    contact?.methods.find(
      method => normalizePhone(extractDigits(method.value)) === value,
    )?.value ?? value
  );
}

export function SharedValueCard({
  sharedValue: { matchKey, contactIds },
  onShow,
  onDismiss,
}: SharedValueCardProps) {
  const locale = useLocale();
  const contact = useContact(contactIds[0]).data;
  return (
    <Section>
      <Row
        icon="account-group-outline"
        variant="prominent"
        title={formatSharedValue(matchKey, contact)}
        subtitle={`${formatCount(
          contactIds.length,
          locale,
          'contact',
        )} share this ${KIND_NOUNS[parseMatchKey(matchKey).kind]}`}
        onPress={onShow}
        trailing={
          <Button
            variant="plain"
            size="small"
            label="Dismiss"
            onPress={onDismiss}
          />
        }
      />
    </Section>
  );
}
