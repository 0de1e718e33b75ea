import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { pressButton } from '../../dev/testing/pressButton';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { createTestList } from '../../dev/testing/TestList';
import { Button } from '../components/ui';
import { getListRecords } from '../database/recordQueries';
import type { RecordChange } from '../domain/record';
import { setContactsMarked } from '../usecases/contacts/MarkContactsUseCase';
import { useAction } from './useAction';

interface ActionButtonProps {
  write(): Promise<RecordChange[]>;
}

function ActionButton({ write }: ActionButtonProps) {
  const runAction = useAction();
  return <Button label="Mark" onPress={() => runAction(write, 'Marked')} />;
}

it('says when the Undo of many changes has finished', async () => {
  const { services, listId } = await createTestList();
  const write = () =>
    setContactsMarked(services, listId, times(1000, String), true);
  await renderWithServices(services, <ActionButton write={write} />);
  await pressButton('Mark');
  await pressButton('Undo');
  await screen.findByText('Undone');
  expect(
    await getListRecords(services.database, 'contact_mark', listId),
  ).toEqual([]);
});
