import { StackActions, useNavigation } from '@react-navigation/native';
import { formatDisplayName } from '../../domain/contact';
import { joinParts } from '../../domain/text';
import type { RouteParams } from '../../navigation/routes';
import type { RecordOwner } from '../../repositories/RecordOwnerRepository';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { IconTile } from '../IconTile';
import { ListAvatar } from '../ListAvatar';
import { Row } from '../ui';

const ROUTES_BY_RECORD_TYPE: Partial<Record<string, keyof RouteParams>> = {
  custom_field: 'CustomFields',
  group: 'Groups',
};

/** Returns null for an owner that no screen shows. Each action pushes, so Back returns to the caller. */
function createOpenAction({ list, contact }: RecordOwner, recordType: string) {
  if (!list || list.deletedAt !== null) {
    return null;
  }
  const listId = list.id;
  if (!contact) {
    const route = ROUTES_BY_RECORD_TYPE[recordType] ?? 'Table';
    return StackActions.push(route, { listId });
  }
  return contact.deletedAt === null
    ? StackActions.push('ContactCard', { listId, contactId: contact.id })
    : StackActions.push('RecentlyDeleted', { listId });
}

interface RecordOwnerRowProps {
  owner: RecordOwner;
  /** Selects the screen that a list's row opens. */
  recordType?: string;
}

/** The contact or the list that a record belongs to. It opens that contact or list. */
export function RecordOwnerRow({
  owner,
  recordType = '',
}: RecordOwnerRowProps) {
  const navigation = useNavigation();
  const { list, contact } = owner;
  const openAction = createOpenAction(owner, recordType);
  const isDeleted = typeof (contact?.deletedAt ?? list?.deletedAt) === 'number';
  const title = contact ? formatDisplayName(contact) : list?.name;
  const location = contact ? list?.name : list && 'List';
  const listIcon = list ? (
    <ListAvatar name={list.name} />
  ) : (
    <IconTile icon="file-question-outline" />
  );
  return (
    <Row
      variant="prominent"
      title={title ?? 'Not on this device'}
      subtitle={joinParts([location ?? '', isDeleted ? 'Deleted' : ''], ' · ')}
      leading={contact ? <ContactAvatar contact={contact} /> : listIcon}
      hasChevron={openAction !== null}
      onPress={openAction ? () => navigation.dispatch(openAction) : undefined}
    />
  );
}
