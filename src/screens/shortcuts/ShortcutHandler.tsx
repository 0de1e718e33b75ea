import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { UserError } from '../../domain/errors';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { clearFilters, updateView } from '../../store/viewSlice';
import { startPublishingShortcutContacts } from '../../usecases/shortcuts/PublishShortcutContactsUseCase';
import { createShortcutAction } from './createShortcutAction';
import { findShortcutListId } from './findShortcutListId';
import { parseShortcutLink } from './parseShortcutLink';

/** Routes `kithbook://` links, which never write a record, and publishes contacts to the system's shortcuts. */
export function ShortcutHandler() {
  const services = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const lastListId = useAppSelector(state => state.preferences.lastListId);
  const { showError } = useToast();

  async function openLink(link: string) {
    const shortcut = parseShortcutLink(link);
    if (!shortcut) {
      throw new UserError('Kithbook doesn’t recognise that link.');
    }
    const listId = await services.database.read(sql =>
      findShortcutListId(sql, shortcut, lastListId),
    );
    if (shortcut.action === 'findContacts' && shortcut.searchText !== '') {
      // A group or a search scope left over from earlier would hide matches.
      const changes = { quickText: shortcut.searchText, quickFieldKey: null };
      dispatch(clearFilters(listId));
      dispatch(updateView({ listId, changes }));
    }
    navigation.dispatch(state => createShortcutAction(shortcut, listId, state));
  }

  const handleLink = useEffectEvent((link: string | null) => {
    if (link !== null) {
      openLink(link).catch(showError);
    }
  });

  useEffect(() => {
    const { links } = services.adapters;
    // Subscribing first leaves no moment at which a link could be lost.
    const unsubscribe = links.subscribe(link => handleLink(link));
    links.getInitialUrl().then(link => handleLink(link), showError);
    return unsubscribe;
  }, [services, showError]);

  useEffect(() => startPublishingShortcutContacts(services), [services]);

  return null;
}
