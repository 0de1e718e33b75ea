import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatDisplayName } from '../../domain/contact';
import type { ContactEdit } from '../../domain/contactEdit';
import { getStoredEdits } from '../../repositories/DraftRepository';
import { Banner } from '../ui';

export interface DraftBannersProps {
  /** The lists that are not deleted. */
  lists: { id: string; name: string }[];
}

/** Offers each edit that was open when the app was last closed. Renders nothing without one. */
export function DraftBanners({ lists }: DraftBannersProps) {
  const { database } = useServices();
  const navigation = useNavigation();
  const [edits, setEdits] = useState<ContactEdit[]>([]);

  useFocusEffect(
    useCallback(() => {
      // A failed read hides only this offer: the editor still restores the draft.
      getStoredEdits(database).then(setEdits, () => undefined);
    }, [database]),
  );

  function continueEdit({ listId, original }: ContactEdit) {
    navigation.navigate('Table', { listId });
    navigation.navigate('ContactEditor', { listId, contactId: original?.id });
  }

  return lists.flatMap(list =>
    edits
      .filter(edit => edit.listId === list.id)
      .map(edit => {
        const name = formatDisplayName(edit.draft).trim() || 'No name yet';
        return (
          <Banner
            key={edit.original?.id ?? list.id}
            icon="pencil-outline"
            title={edit.original ? 'Unsaved changes' : 'Unsaved contact'}
            message={`${name} · ${list.name}`}
            action={{ label: 'Continue', onPress: () => continueEdit(edit) }}
          />
        );
      }),
  );
}
