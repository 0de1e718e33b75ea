import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NotesText } from '../../components/contacts/NotesText';
import { Banner, Row, Section, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { Contact } from '../../domain/contact';
import type { ListSchema } from '../../domain/list';
import { formatCount, formatDateTime } from '../../domain/locale';
import { METHOD_KINDS } from '../../domain/method';
import { isBlank } from '../../domain/text';
import { extractPlainText } from '../../formats/notes/plainText';
import { createThemedStyles } from '../../theme';
import { CardCustomFields } from './CardCustomFields';
import { CardIdentity } from './CardIdentity';
import { CardMethodRow } from './CardMethodRow';
import { CopyableRow } from './CopyableRow';
import { QuickActions } from './QuickActions';

interface CardBodyProps {
  contact: Contact;
  schema: ListSchema;
  conflictCount: number;
  /** True when no bar is below the card to clear the home indicator. */
  hasBottomInset: boolean;
}

export function CardBody({
  contact,
  schema,
  conflictCount,
  hasBottomInset,
}: CardBodyProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const locale = useLocale();
  const { id: contactId, listId } = contact;
  const methods = sortBy(contact.methods, ({ kind }) =>
    METHOD_KINDS.indexOf(kind),
  );
  const notesText = extractPlainText(contact.notesRich);
  const paddingBottom = hasBottomInset ? insets.bottom : 0;

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <CardIdentity contact={contact} groups={schema.groups} />
      {conflictCount > 0 && (
        <Banner
          tone="warning"
          icon="devices"
          title={`${formatCount(conflictCount, locale, 'edit')} overwritten`}
          message="Changed on two devices"
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('Conflicts', { contactId }),
          }}
        />
      )}
      <QuickActions methods={methods} />
      <Section>
        {methods.length > 0 ? (
          methods.map(method => (
            <CardMethodRow key={method.id} method={method} />
          ))
        ) : (
          <Row
            variant="action"
            icon="plus"
            title="Add a phone, e-mail or address"
            onPress={() =>
              navigation.navigate('ContactEditor', { listId, contactId })
            }
          />
        )}
      </Section>
      <CardCustomFields fields={schema.customFields} values={contact.custom} />
      {!isBlank(notesText) && (
        <Section>
          <CopyableRow text={notesText} style={styles.notes}>
            <Text variant="caption" color="muted">
              Notes
            </Text>
            <NotesText markdown={contact.notesRich} />
          </CopyableRow>
        </Section>
      )}
      <Text variant="caption" color="muted" align="center" style={styles.date}>
        Modified {formatDateTime(contact.updatedAt, locale)}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  notes: { gap: spacing.xs, paddingVertical: spacing.md },
  date: { paddingBottom: spacing.lg },
}));
