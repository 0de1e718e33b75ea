import {
  addContacts,
  captureDownload,
  captureScreen,
  createList,
  describeEachWidth,
  expect,
  loadSampleList,
  navigateTo,
  setSwitches,
  test,
} from '../support';
import { pressButton } from '../support/contacts';
import { addPhoto, chooseOption, pauseFileWrites } from '../support/exports';

describeEachWidth(() => {
  test('formats', async ({ page }) => {
    const listId = await loadSampleList(page);
    await addContacts(page, listId, [
      {
        givenName: 'Zoë',
        familyName: 'Young',
        photoRef: await addPhoto(page, 'teal'),
      },
    ]);
    await navigateTo(page, 'Export', { listId });
    await captureScreen(page, 'export-vcard');
    await chooseOption(page, 'CSV');
    await captureScreen(page, 'export-csv');
    await chooseOption(page, 'Full archive');
    await captureScreen(page, 'export-archive');
  });

  test('outcomes', async ({ page }) => {
    await navigateTo(page, 'Export', { listId: await loadSampleList(page) });
    const resumeWrites = await pauseFileWrites(page);
    await pressButton(page, 'Export vCard');
    await expect(page.getByText('Preparing your file')).toBeVisible();
    await captureScreen(page, 'export-progress');
    await setSwitches(page, { isDiskFull: true, cancelsOutput: true });
    await resumeWrites();
    await expect(page.getByText('Couldn’t export')).toBeVisible();
    await captureScreen(page, 'export-error');
    await setSwitches(page, { isDiskFull: false });
    await pressButton(page, 'Try again');
    await expect(page.getByText('Your file is ready')).toBeVisible();
    await captureScreen(page, 'export-ready');
    await setSwitches(page, { cancelsOutput: false });
    await captureDownload(page, () => pressButton(page, 'Share or save'));
    await captureScreen(page, 'export-done');
  });

  test('no contacts, then a long name and a missing photo', async ({
    page,
  }) => {
    const listId = await createList(
      page,
      'Neighbourhood association and allotment waiting list 2027',
    );
    await navigateTo(page, 'Export', { listId });
    await captureScreen(page, 'export-empty');
    await addContacts(page, listId, [
      { givenName: 'Mei', familyName: 'Chen', photoRef: 'a'.repeat(64) },
    ]);
    await expect(page.getByText('1 photo hasn’t downloaded yet')).toBeVisible();
    await captureScreen(page, 'export-missing-photos');
  });
});
