import { Banner, Row, Section } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { IconTile } from '../../components/IconTile';
import type { ImportFlow } from './useImportFlow';

const EXPORT_INSTRUCTIONS = [
  {
    icon: 'google',
    title: 'Google Contacts',
    subtitle: 'At contacts.google.com, choose Export, then vCard.',
  },
  {
    icon: 'cloud-outline',
    title: 'iCloud or Mac',
    subtitle: 'In Contacts, select everyone and choose Export vCard.',
  },
  {
    icon: 'email-outline',
    title: 'Outlook',
    subtitle: 'In People, choose Manage contacts, then Export contacts.',
  },
  {
    icon: 'table',
    title: 'A spreadsheet',
    subtitle: 'Save it as CSV. You match the columns here.',
  },
] as const;

interface SourcesViewProps {
  flow: ImportFlow;
}

export function SourcesView({ flow }: SourcesViewProps) {
  const { isPickerRestricted } = useServices().adapters.deviceContacts;
  return (
    <>
      <Section title="From this device">
        <Row
          variant="prominent"
          leading={<IconTile icon="account-check-outline" />}
          title="Pick people"
          subtitle="Kithbook sees only who you choose"
          hasChevron
          onPress={flow.pickPeople}
        />
        <Row
          variant="prominent"
          leading={<IconTile icon="contacts-outline" />}
          title="Import all device contacts"
          subtitle="Asks for access to your contacts"
          hasChevron
          onPress={flow.importAllContacts}
        />
      </Section>
      {isPickerRestricted && (
        <Banner
          message="On this version of Android, picking gives one name and one phone number at a time. Allow full access to get every detail."
          action={{ label: 'Import all', onPress: flow.importAllContacts }}
        />
      )}
      <Section
        title="From another app"
        footer="Importing changes nothing at the source, and you can undo it."
      >
        <Row
          variant="prominent"
          leading={<IconTile icon="file-import-outline" />}
          title="File (vCard, CSV, archive)"
          subtitle="An archive always becomes a new list"
          hasChevron
          onPress={flow.chooseFile}
        />
      </Section>
      <Section title="How to get a file">
        {EXPORT_INSTRUCTIONS.map(instruction => (
          <Row key={instruction.title} {...instruction} />
        ))}
      </Section>
    </>
  );
}
