import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Checkbox,
  MenuButton,
  MenuItem,
  useToast,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { Contact, formatDisplayName } from '../../domain/contact';
import { useAction } from '../../hooks/useAction';
import { deleteContacts } from '../../usecases/contacts/DeleteContactsUseCase';
import { setContactsMarked } from '../../usecases/contacts/MarkContactsUseCase';
import { shareContactAsVcard } from '../../usecases/export/ShareContactUseCase';

interface CardActionsProps {
  contact: Contact;
  /** Without the box, marking is an item of the menu. */
  hasMarkBox: boolean;
  onDeleted: () => void;
}

/** The header controls of the card: mark, the menu and Edit. */
export function CardActions({
  contact,
  hasMarkBox,
  onDeleted,
}: CardActionsProps) {
  const services = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const { showError } = useToast();
  const { id: contactId, listId, marked } = contact;
  const displayName = formatDisplayName(contact);

  function toggleMark() {
    runAction(() => setContactsMarked(services, listId, [contactId], !marked));
  }

  async function deleteContact() {
    const write = () => deleteContacts(services, [contactId]);
    if (await runAction(write, `Deleted ${displayName}`)) {
      onDeleted();
    }
  }

  const markItem: MenuItem = {
    label: marked ? 'Unmark' : 'Mark',
    icon: marked ? 'checkbox-marked-outline' : 'checkbox-blank-outline',
    onPress: toggleMark,
  };
  const shareItem: MenuItem = {
    label: 'Share contact',
    icon: 'share-variant-outline',
    onPress: () =>
      shareContactAsVcard(services, contactId).catch(error => showError(error)),
  };
  const deleteItem: MenuItem = {
    label: 'Delete contact',
    icon: 'delete-outline',
    isDestructive: true,
    onPress: deleteContact,
  };

  return (
    <>
      {hasMarkBox && (
        <Checkbox label="Marked" isChecked={marked} onChange={toggleMark} />
      )}
      <MenuButton
        label="Contact actions"
        title={displayName}
        items={hasMarkBox ? [shareItem] : [markItem, shareItem]}
        sections={[{ items: [deleteItem] }]}
      />
      <Button
        variant="plain"
        label="Edit"
        onPress={() =>
          navigation.navigate('ContactEditor', { listId, contactId })
        }
      />
    </>
  );
}
