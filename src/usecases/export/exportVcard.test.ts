import { createFullList } from '../../../dev/testing/createFullList';
import {
  getExportSource,
  readExportedFile,
} from '../../../dev/testing/exportSupport';
import { parseWithIcal } from '../../../dev/testing/parseWithIcal';
import { createTestList, TestList } from '../../../dev/testing/TestList';
import type { ViewState } from '../../domain/view';
import { setContactsMarked } from '../contacts/MarkContactsUseCase';
import { exportVcard } from './ExportVcardUseCase';
import { shareContactAsVcard } from './ShareContactUseCase';

async function exportText(list: TestList, view: Partial<ViewState> = {}) {
  const source = await getExportSource(list, view);
  const result = await exportVcard(list.services, source);
  return readExportedFile(list, result).toString();
}

async function exportNames(list: TestList, view: Partial<ViewState> = {}) {
  return parseWithIcal(await exportText(list, view)).map(card =>
    card.getFirstPropertyValue('fn'),
  );
}

test('ical.js reads each standard property', async () => {
  const [card] = parseWithIcal(await exportText(await createFullList()));
  const getValues = (name: string) =>
    card.getAllProperties(name).flatMap(property => property.jCal.slice(3));

  expect(getValues('n')).toEqual([['Åberg', 'Zoë', '', '', '']]);
  expect(getValues('org')).toEqual(['Fjord; Sons, Ltd']);
  expect(getValues('tel')).toEqual(['555 0100', '+1 202 555 0117']);
  expect(getValues('email')).toEqual(['zoe@example.com']);
  expect(getValues('url')).toEqual(['https://example.com/?a=1,2;b']);
  expect(getValues('adr')).toEqual([
    ['', '', '1 Quay St\nFloor 2', 'Malmö', '', '01234', ''],
  ]);
  expect(getValues('categories')).toEqual(['Clients']);
  expect(getValues('bday')).toEqual(['1984-03-17']);
  expect(getValues('note')).toEqual([
    '2027-01-08 09:30 Called\n- Send the quote',
  ]);
});

test('ical.js reads the label and the preferred flag', async () => {
  const [card] = parseWithIcal(await exportText(await createFullList()));
  const [, mobile] = card.getAllProperties('tel');
  expect(mobile.getParameter('type')).toEqual(['CELL', 'PREF']);
});

test('ical.js reads the photo', async () => {
  const list = await createFullList();
  const [{ photoRef }] = await list.getViewContacts();
  const [card] = parseWithIcal(await exportText(list));
  expect(card.getFirstProperty('photo')?.jCal[3]).toBe(
    await list.services.photos.readPhoto(photoRef ?? ''),
  );
});

test('the cards are in the order of the view', async () => {
  const sortLevels = [{ fieldKey: 'company', direction: 'asc' } as const];
  expect(await exportNames(await createFullList(), { sortLevels })).toEqual([
    'Acme',
    'Zoë Åberg',
  ]);
});

test('a contact outside the view is left out', async () => {
  expect(
    await exportNames(await createFullList(), { markedOnly: true }),
  ).toEqual(['Zoë Åberg']);
});

test('a mark does not change the file', async () => {
  const list = await createFullList();
  const markedText = await exportText(list);
  const contactIds = await list.getViewIds();
  await setContactsMarked(list.services, list.listId, contactIds, false);
  expect(await exportText(list)).toBe(markedText);
});

test('a line break in a value starts no property', async () => {
  const list = await createTestList();
  await list.addContact({ givenName: 'Ada\rEND:VCARD\r\nBEGIN:VCARD' });
  expect(await exportNames(list)).toEqual(['Ada\nEND:VCARD\nBEGIN:VCARD']);
});

test('a photo that has not been downloaded is counted', async () => {
  const list = await createTestList();
  await list.addContact({ givenName: 'Ada', photoRef: 'a'.repeat(64) });
  const result = await exportVcard(list.services, await getExportSource(list));
  expect(result).toMatchObject({ contactCount: 1, missingPhotoCount: 1 });
});

describe('shareContactAsVcard', () => {
  async function shareFirstContact() {
    const shareFile = jest.fn(async (_path: string, _mimeType: string) => true);
    const list = await createFullList({ sharer: { shareFile } });
    const [contactId] = await list.getViewIds();
    await shareContactAsVcard(list.services, contactId);
    const [path] = shareFile.mock.calls[0];
    const text = list.services.adapters.files.getBytes(path).toString();
    return { path, text };
  }

  test('names the file after the contact', async () => {
    expect((await shareFirstContact()).path).toMatch(/\/Zoë Åberg\.vcf$/);
  });

  test('reveals only the choices that the contact has', async () => {
    const { text } = await shareFirstContact();
    expect(text).toContain('Tier;Gold');
    expect(text).not.toContain('Silver');
  });

  test('refuses a contact that does not exist', async () => {
    const { services } = await createTestList();
    await expect(shareContactAsVcard(services, 'unknown')).rejects.toThrow(
      'This contact no longer exists.',
    );
  });
});
