import { View } from 'react-native';
import { ContactAvatar } from '../../components/contacts/ContactAvatar';
import { GroupPickerSheet } from '../../components/contacts/GroupPickerSheet';
import { Icon, Tag, Text, Touchable, useOverlay } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { Contact, formatDisplayName } from '../../domain/contact';
import type { Group } from '../../domain/list';
import { joinParts } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../theme';
import { setMemberships } from '../../usecases/groups/SetMembershipsUseCase';
import { useCopyProps } from './useCopyProps';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 32;

interface CardIdentityProps {
  contact: Contact;
  groups: Group[];
}

/** The photo, name, job and groups at the top of the card. */
export function CardIdentity({ contact, groups }: CardIdentityProps) {
  const styles = useStyles();
  const services = useServices();
  const runAction = useAction();
  const groupPicker = useOverlay();
  const displayName = formatDisplayName(contact);
  const company = contact.company === displayName ? '' : contact.company;
  const job = joinParts([contact.title, company], ' at ');
  const memberGroups = groups.filter(({ id }) => contact.groupIds.includes(id));
  const groupNames = memberGroups.map(({ name }) => name).join(', ');

  return (
    <View style={styles.identity}>
      <ContactAvatar contact={contact} size={72} />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          {...useCopyProps(displayName)}
        >
          {displayName}
        </Text>
        {job !== '' && (
          <Text variant="bodySmall" color="muted">
            {job}
          </Text>
        )}
        <Touchable
          aria-label={groupNames ? `Groups: ${groupNames}` : 'Add to a group'}
          feedback="opacity"
          style={styles.groups}
          {...groupPicker.triggerProps}
        >
          {memberGroups.map(({ id, name }) => (
            <Tag key={id} label={name} />
          ))}
          <View style={styles.addGroup}>
            <Icon name="plus" size={16} color="accent" />
            {memberGroups.length === 0 && (
              <Text variant="bodySmall" weight="medium" color="accent">
                Add to a group
              </Text>
            )}
          </View>
        </Touchable>
      </View>
      <GroupPickerSheet
        overlay={groupPicker}
        listId={contact.listId}
        groups={groups}
        selectedIds={contact.groupIds}
        onChange={(groupId, isMember) =>
          runAction(() =>
            setMemberships(services, groupId, [contact.id], isMember),
          )
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, alignSelf: 'center' },
  // The negative margins keep the 44 pt target from spreading the lines.
  groups: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingVertical: 11,
    borderRadius: radii.md,
  },
  addGroup: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
