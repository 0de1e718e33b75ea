import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../src/context/ServicesContext';
import { createContactContent } from '../../src/domain/contact';
import { addContacts } from '../../src/usecases/contacts/AddContactsUseCase';
import { createList } from '../../src/usecases/lists/CreateListUseCase';
import { loadSampleList } from '../sampleData/loadSampleList';
import type { StandInState } from '../standIns/StandInState';
import { SampleListButton } from '../tools/SampleListButton';

interface DevToolsProps {
  standIns: StandInState;
}

/** Exposes `window.kithbookDev`, and shows the sample list button unless a test drives the browser. */
export function DevTools({ standIns }: DevToolsProps) {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    window.kithbookDev = {
      ...standIns,
      services,
      loadSampleList: contactCount => loadSampleList(services, contactCount),
      createList: name => createList(services, name),
      addContacts: (listId, contacts) =>
        addContacts(
          services,
          listId,
          contacts.map(values => createContactContent(values)),
        ),
      navigate: (route, params) =>
        navigation.dispatch(CommonActions.navigate(route, params)),
    };
  }, [navigation, services, standIns]);

  return navigator.webdriver ? null : <SampleListButton />;
}
