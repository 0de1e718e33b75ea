import xor from 'lodash/xor';
import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { NotesText } from '../../components/contacts/NotesText';
import { Row, Section, Tag, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import { Contact, formatDisplayName } from '../../domain/contact';
import { formatLocalIsoDate } from '../../domain/dates';
import {
  getDefaultSource,
  isConflicting,
  listMergeFields,
} from '../../domain/duplicates/mergeFields';
import { listDistinctMethods } from '../../domain/duplicates/mergeMethods';
import { joinNotes, MergeChoices } from '../../domain/duplicates/mergeWrites';
import type { ListSchema } from '../../domain/list';
import { formatDate } from '../../domain/locale';
import { formatMethodValue } from '../../domain/method';
import { createThemedStyles } from '../../theme';
import { ConflictPicker } from './ConflictPicker';

interface MergeFormProps {
  schema: ListSchema;
  contacts: [Contact, Contact];
  choices: MergeChoices;
  onChange(choices: MergeChoices): void;
}

export function MergeForm({
  schema,
  contacts,
  choices,
  onChange,
}: MergeFormProps) {
  const styles = useStyles();
  const locale = useLocale();
  const [first, second] = contacts;
  const fields = listMergeFields(schema.customFields);
  const keptValues = fields
    .filter(
      field => field.key !== 'photoRef' && !isConflicting(field, first, second),
    )
    .map(field => ({
      field,
      text: field.formatValue(getDefaultSource(field, first, second), locale),
    }))
    .filter(({ text }) => text !== '');
  const methods = listDistinctMethods(first, second).map(
    ({ method }) => method,
  );
  const groups = schema.groups.filter(group =>
    contacts.some(contact => contact.groupIds.includes(group.id)),
  );
  const notes = joinNotes(first.notesRich, second.notesRich);

  return (
    <>
      <View style={styles.contacts}>
        {contacts.map(contact => (
          <View key={contact.id} style={styles.contact}>
            <ContactAvatar contact={contact} size={56} />
            <Text weight="semibold" align="center">
              {formatDisplayName(contact)}
            </Text>
            <Text variant="caption" color="muted" align="center">
              Edited {formatDate(formatLocalIsoDate(contact.updatedAt), locale)}
            </Text>
          </View>
        ))}
      </View>
      {fields
        .filter(field => isConflicting(field, first, second))
        .map(field => (
          <ConflictPicker
            key={field.key}
            field={field}
            contacts={contacts}
            pickedId={
              choices.sourceIdsByFieldKey[field.key] ??
              getDefaultSource(field, first, second).id
            }
            onPick={id =>
              onChange({
                ...choices,
                sourceIdsByFieldKey: {
                  ...choices.sourceIdsByFieldKey,
                  [field.key]: id,
                },
              })
            }
          />
        ))}
      {methods.length > 0 && (
        <Section title="Contact details to keep">
          {methods.map(method => (
            <Row
              key={method.id}
              control="checkbox"
              title={formatMethodValue(method)}
              subtitle={method.label}
              isChecked={!choices.droppedMethodIds.includes(method.id)}
              onPress={() =>
                onChange({
                  ...choices,
                  droppedMethodIds: xor(choices.droppedMethodIds, [method.id]),
                })
              }
            />
          ))}
        </Section>
      )}
      {keptValues.length + groups.length > 0 && (
        <Section title="Also kept">
          {keptValues.map(({ field, text }) => (
            <Row
              key={field.key}
              variant="field"
              title={field.label}
              value={text}
            />
          ))}
          {groups.length > 0 && (
            <Row
              variant="field"
              title="Groups"
              value={
                <View style={styles.tags}>
                  {groups.map(group => (
                    <Tag key={group.id} label={group.name} />
                  ))}
                </View>
              }
            />
          )}
        </Section>
      )}
      {notes !== '' && (
        <Section title="Notes">
          <View style={styles.notes}>
            <NotesText markdown={notes} />
          </View>
        </Section>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  contacts: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  contact: { flex: 1, alignItems: 'center', gap: spacing.xs },
  tags: {
    maxWidth: '70%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  notes: { padding: sizes.rowPadding },
}));
