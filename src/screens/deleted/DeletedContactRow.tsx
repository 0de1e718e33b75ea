import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { IconButton, Row, SkeletonRows } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { formatDisplayName } from '../../domain/contact';
import { formatLocalIsoDate } from '../../domain/dates';
import { countDaysLeft } from '../../domain/limits';
import { formatCount, formatDate } from '../../domain/locale';
import { useContact } from '../../hooks/useContact';
import { createThemedStyles } from '../../theme';

interface DeletedContactRowProps {
  contactId: string;
  onRestore(contactIds: string[], name: string): void;
  onDeletePermanently(contactIds: string[], name: string): void;
}

export function DeletedContactRow({
  contactId,
  onRestore,
  onDeletePermanently,
}: DeletedContactRowProps) {
  const styles = useStyles();
  const { locale, clock } = useServices().adapters;
  const contact = useContact(contactId).data;
  if (contact === undefined) {
    return <SkeletonRows rowCount={1} />;
  }
  if (contact === null || contact.deletedAt === null) {
    return null;
  }
  const name = formatDisplayName(contact);
  const daysLeft = countDaysLeft(contact.deletedAt, clock.now());
  const expiryText =
    daysLeft > 0
      ? `${formatCount(daysLeft, locale, 'day')} left`
      : 'due for removal';
  return (
    <Row
      variant="prominent"
      title={name}
      subtitle={`${formatDate(
        formatLocalIsoDate(contact.deletedAt),
        locale,
      )} · ${expiryText}`}
      leading={<ContactAvatar contact={contact} />}
      style={styles.row}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="restore"
            color="accent"
            label={`Restore ${name}`}
            onPress={() => onRestore([contactId], name)}
          />
          <IconButton
            icon="delete-forever-outline"
            color="muted"
            label={`Delete ${name} permanently`}
            onPress={() => onDeletePermanently([contactId], name)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  row: { borderRadius: radii.lg, backgroundColor: colors.card },
  actions: { flexDirection: 'row' },
}));
