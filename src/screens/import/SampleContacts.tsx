import truncate from 'lodash/truncate';
import { getInitials } from '../../components/contacts/getInitials';
import { Avatar, Row, Section } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { formatDisplayName, hasRequiredName } from '../../domain/contact';
import { formatNumber } from '../../domain/locale';
import { findPreferredMethod } from '../../domain/method';
import { joinParts } from '../../domain/text';
import type { ImportedContact } from '../../formats/records/ImportRecord';

const MAX_TEXT_LENGTH = 80;

interface SampleContactsProps {
  contacts: ImportedContact[];
  recordCount: number;
}

function describeContact(contact: ImportedContact): string {
  const method =
    findPreferredMethod(contact.methods, 'phone') ??
    findPreferredMethod(contact.methods, 'email');
  const company =
    contact.company === formatDisplayName(contact) ? '' : contact.company;
  return joinParts([company, method?.value ?? ''], ' · ');
}

/** The first contacts of a file as they will be added. */
export function SampleContacts({ contacts, recordCount }: SampleContactsProps) {
  const locale = useLocale();
  const namedContacts = contacts.filter(hasRequiredName);
  if (namedContacts.length === 0) {
    return null;
  }
  const isPartial = recordCount > namedContacts.length;
  return (
    <Section
      title={
        isPartial
          ? `Preview · ${namedContacts.length} of ${formatNumber(
              recordCount,
              locale,
            )}`
          : 'Preview'
      }
    >
      {namedContacts.map((contact, index) => (
        <Row
          key={index}
          leading={<Avatar size={36} initials={getInitials(contact)} />}
          title={truncate(formatDisplayName(contact), {
            length: MAX_TEXT_LENGTH,
          })}
          subtitle={truncate(describeContact(contact), {
            length: MAX_TEXT_LENGTH,
          })}
        />
      ))}
    </Section>
  );
}
