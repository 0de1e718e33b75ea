import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { TestAdapters } from '../../../dev/testing/createTestAdapters';
import {
  createLabelContact,
  createNumberedContacts,
} from '../../../dev/testing/labels/labelContacts';
import { createLabelList } from '../../../dev/testing/labels/renderLabelPdf';
import { renderApp } from '../../../dev/testing/renderApp';
import { setWindowWidth } from '../../../dev/testing/renderWithUi';
import type { TestList } from '../../../dev/testing/TestList';
import { getLabelSettings } from '../../repositories/LabelSettingsRepository';

async function openLabels({ services, listId }: TestList) {
  return renderApp(services, { name: 'Labels', params: { listId } });
}

async function openWithContacts(
  contactCount: number,
  overrides: Partial<TestAdapters> = {},
) {
  const list = await createLabelList(
    createNumberedContacts(contactCount),
    overrides,
  );
  await openLabels(list);
  await screen.findByLabelText(/^Position 1: Member/);
  return list;
}

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

async function getNextFreePositions({ services }: TestList) {
  return (await getLabelSettings(services.database)).nextFreePositions;
}

beforeEach(() => setWindowWidth(1200));

test('a press on the sheet moves the first label there', async () => {
  await openWithContacts(2);
  fireEvent.press(screen.getByLabelText('Position 30: blank'));
  expect(
    screen.getByLabelText(
      'Position 30: Member No0001, 47 Alder Street, Austin, TX 78701',
    ),
  ).toBeTruthy();
  expect(screen.getByText('Work · 2 labels on 2 sheets')).toBeTruthy();
});

test('Next sheet shows the labels of the second sheet', async () => {
  await openWithContacts(31);
  fireEvent.press(screen.getByLabelText('Next sheet'));
  expect(screen.getByLabelText(/^Position 1: Member No0031/)).toBeTruthy();
});

test('Go to sheet shows that sheet', async () => {
  await openWithContacts(61);
  await pressText('Sheet 1 of 3');
  fireEvent.changeText(await screen.findByLabelText('Sheet number'), '3');
  await pressText('Go');
  expect(
    await screen.findByLabelText(/^Position 1: Member No0061/),
  ).toBeTruthy();
});

test('a long view shows its first sheet, and then the count of all labels', async () => {
  await openWithContacts(1000);
  expect(
    await screen.findByText('Work · 1,000 labels on 34 sheets'),
  ).toBeTruthy();
});

test('the options and the offset are remembered', async () => {
  const list = await openWithContacts(1);
  fireEvent.press(screen.getByLabelText(/^14 per sheet/));
  await pressText('Capitals');
  await pressText('Printer alignment');
  fireEvent.press(await screen.findByLabelText('Move right'));
  screen.unmount();

  await openLabels(list);
  expect(await screen.findByLabelText(/^Position 1: MEMBER/)).toBeTruthy();
  expect(screen.getByLabelText(/^14 per sheet/)).toBeChecked();
  expect(screen.getByText('0.5 mm right')).toBeTruthy();
});

describe('the next free position', () => {
  test('starts the next run after a share', async () => {
    const list = await openWithContacts(4);
    await pressText('Generate PDF');
    await pressText('Share');
    screen.unmount();

    await openLabels(list);
    expect(
      await screen.findByLabelText(/^Position 5: Member No0001/),
    ).toBeChecked();
  });

  test('stays after a cancelled share', async () => {
    const shareFile = jest.fn(async () => false);
    const list = await openWithContacts(4, { sharer: { shareFile } });
    await pressText('Generate PDF');
    await pressText('Share');
    expect(shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/Work labels .*\.pdf$/),
      'application/pdf',
    );
    expect(await getNextFreePositions(list)).toEqual({});
  });

  test.each([
    ['Yes, they printed', { 30: 5 }],
    ['Not yet', {}],
  ])('after Print and "%s" is %j', async (answer, expected) => {
    const list = await openWithContacts(4);
    await pressText('Generate PDF');
    await pressText('Print');
    await pressText(answer);
    expect(await getNextFreePositions(list)).toEqual(expected);
  });

  test('stays after the test page is printed', async () => {
    const printPdf = jest.fn(async () => true);
    const list = await openWithContacts(4, { printer: { printPdf } });
    await pressText('Printer alignment');
    await pressText('Print test page');
    await waitFor(() => expect(printPdf).toHaveBeenCalled());
    expect(await getNextFreePositions(list)).toEqual({});
  });
});

test('a full disk shows an error and no PDF', async () => {
  const { services } = await openWithContacts(1);
  jest
    .spyOn(services.adapters.files, 'appendFile')
    .mockRejectedValue(new Error('ENOSPC'));
  await pressText('Generate PDF');
  expect(await screen.findByText(/enough storage/)).toBeTruthy();
  expect(screen.queryByText('Your PDF is ready')).toBeNull();
});

test('a font that cannot be read shows an error, and Try again recovers', async () => {
  const list = await createLabelList(createNumberedContacts(1));
  jest
    .spyOn(list.services.adapters.labelFont, 'readFont')
    .mockRejectedValueOnce(new Error('EIO'));
  await openLabels(list);
  await pressText('Try again');
  expect(await screen.findByText('Work · 1 label on 1 sheet')).toBeTruthy();
});

test('a view without addresses lists its contacts and has no Generate', async () => {
  await openLabels(
    await createLabelList([createLabelContact('Mei Chen', null)]),
  );
  await pressText('1 skipped: no address');
  expect(await screen.findByText('Mei Chen')).toBeTruthy();
  expect(screen.queryByText('Generate PDF')).toBeNull();
});
