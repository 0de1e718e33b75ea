import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { RadioCard, RadioMark, Section, Text } from '../../components/ui';
import { useLocale } from '../../context/ServicesContext';
import type { Contact } from '../../domain/contact';
import type { MergeField } from '../../domain/duplicates/mergeFields';
import { createThemedStyles } from '../../theme';

interface ConflictPickerProps {
  field: MergeField;
  contacts: [Contact, Contact];
  pickedId: string;
  onPick(contactId: string): void;
}

/** The two contacts' values of one field, side by side. */
export function ConflictPicker({
  field,
  contacts,
  pickedId,
  onPick,
}: ConflictPickerProps) {
  const styles = useStyles();
  const locale = useLocale();
  const isPhoto = field.key === 'photoRef';
  return (
    <Section title={field.label} isPlain>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {contacts.map((contact, index) => {
          const isPicked = contact.id === pickedId;
          const text = isPhoto
            ? `Photo ${index + 1}`
            : field.formatValue(contact, locale);
          return (
            <RadioCard
              key={contact.id}
              aria-label={text}
              isChecked={isPicked}
              onPress={() => onPick(contact.id)}
              style={styles.option}
            >
              <RadioMark isChecked={isPicked} />
              {isPhoto ? (
                <ContactAvatar contact={contact} size={72} />
              ) : (
                <Text style={styles.text}>{text}</Text>
              )}
            </RadioCard>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flex: 1 },
}));
