import { useCallback } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { ListAvatar } from '../../components/ListAvatar';
import { Text } from '../../components/ui';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getContacts } from '../../repositories/ContactRepository';
import { createThemedStyles } from '../../theme';
import type { ScopeDescription } from './describeScope';

const AVATAR_COUNT = 5;
const AVATAR_SIZE = 44;
const RING_WIDTH = 3;

interface ScopeSummaryProps extends ScopeDescription {
  listName: string;
  /** The first of these are pictured. Without any, the list is. */
  contactIds: string[];
}

export function ScopeSummary({
  title,
  detail,
  listName,
  contactIds,
}: ScopeSummaryProps) {
  const styles = useStyles();
  const { data: contacts } = useDatabaseQuery(
    useCallback(
      sql => getContacts(sql, contactIds.slice(0, AVATAR_COUNT)),
      [contactIds],
    ),
    ['contact'],
  );
  return (
    <View style={styles.summary}>
      <View aria-hidden style={styles.avatars}>
        {contactIds.length === 0 ? (
          <ListAvatar name={listName} size={AVATAR_SIZE} />
        ) : (
          contacts?.map(contact => (
            <View key={contact.id} style={styles.ring}>
              <ContactAvatar contact={contact} size={AVATAR_SIZE} />
            </View>
          ))
        )}
      </View>
      <Text role="heading" variant="heading" align="center" aria-live="polite">
        {title}
      </Text>
      <Text variant="bodySmall" color="muted" align="center" numberOfLines={3}>
        {detail}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  summary: { gap: spacing.xs, paddingVertical: spacing.xs },
  avatars: {
    height: AVATAR_SIZE + 2 * RING_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  ring: {
    marginHorizontal: -spacing.xs,
    padding: RING_WIDTH,
    borderRadius: radii.full,
    backgroundColor: colors.groupedBackground,
  },
}));
